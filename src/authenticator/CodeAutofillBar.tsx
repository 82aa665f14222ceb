import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { SPACING } from '../theme/metrics';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { getEntryTitle } from './entryNames';
import { EntryPicker } from './EntryPicker';
import { useCodeAutofill, type AutofillTarget } from './useCodeAutofill';
import { useEntries } from './vault/entries';

function AutofillControls(target: AutofillTarget): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const autofill = useCodeAutofill(target);
  const { mode, linkedEntry, pickerVault } = autofill;
  const { host } = target;
  return (
    <View style={styles.bar}>
      <Button
        label={
          linkedEntry
            ? t('authenticator.autofill.fillEntry', { name: getEntryTitle(t, linkedEntry) })
            : t(`authenticator.autofill.${mode}.title`)
        }
        icon="key-outline"
        variant={linkedEntry ? 'primary' : 'tonal'}
        isCompact
        style={styles.button}
        onPress={() => autofill.startAutofill(linkedEntry)}
      />
      {linkedEntry && (
        <IconButton
          icon="list-outline"
          variant="outlined"
          label={t('authenticator.autofill.chooseOther')}
          onPress={() => autofill.startAutofill(null)}
        />
      )}
      {pickerVault && (
        <Sheet
          isVisible
          title={t(`authenticator.autofill.${mode}.title`)}
          onDismiss={autofill.closePicker}
        >
          <Text variant="rowRegular" color="textSecondary" style={styles.hint}>
            {t(`authenticator.autofill.${mode}.hint`, { host })}
          </Text>
          <EntryPicker vault={pickerVault} host={host} onPick={autofill.pickEntry} />
        </Sheet>
      )}
    </View>
  );
}

interface CodeAutofillBarProps extends AutofillTarget {
  hasCodeField: boolean;
}

/** Offers the student's codes to a page of the in-app browser that has a one-time-code field. */
export function CodeAutofillBar({ host, hasCodeField, onFill }: CodeAutofillBarProps): ReactNode {
  const hasEntries = useEntries().length > 0;
  if (!hasCodeField || !hasEntries) return null;
  return <AutofillControls key={host} host={host} onFill={onFill} />;
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.small,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  button: { flex: 1 },
  hint: { paddingHorizontal: SPACING.tiny },
}));
