import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { consoleLogger } from '../services/consoleLogger';
import type { DateTimePickerProps } from '../services/device';
import { useTheme } from '../theme/theme';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

/** A wall time is encoded as if it were UTC. */
const WALL_TIME_ZONE = 'UTC';

/** Opens once: the declarative Android picker reopens at its initial value on each render. */
function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: new Date(props.wallTimeMs),
      timeZoneName: WALL_TIME_ZONE,
      is24Hour: props.uses24HourClock,
      onValueChange: (_event, date) => props.onConfirm(date.getTime()),
      onDismiss: props.onDismiss,
      onError: (error) => {
        consoleLogger.logError(`Opening the ${props.mode} picker failed`, error);
        props.onDismiss();
      },
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker({
  mode,
  title,
  wallTimeMs,
  language,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const [value, setValue] = useState(new Date(wallTimeMs));
  return (
    <Sheet isVisible title={title} onDismiss={onDismiss}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        timeZoneName={WALL_TIME_ZONE}
        // A locale on the time wheel would override the phone's 12- or 24-hour setting.
        locale={mode === 'date' ? language : undefined}
        accentColor={colors.primary}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setValue(date)}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(value.getTime())} />
    </Sheet>
  );
}

export const SystemDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
