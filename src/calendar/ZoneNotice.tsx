import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../account/formatter';
import { useNowMs } from '../ui/useNowMs';
import { InlineNote } from './InlineNote';

/** Names the university's time zone while the phone's clock differs from it. */
export function ZoneNotice(
  props: Pick<ComponentProps<typeof InlineNote>, 'color' | 'style'>,
): ReactNode {
  const { t } = useTranslation();
  const { differsFromPhoneZone, formatTime, formatZoneName } = useFormatter();
  const nowMs = useNowMs();
  if (!differsFromPhoneZone(nowMs)) return null;
  const text = t('calendar.zoneNotice', { zone: formatZoneName(), time: formatTime(nowMs) });
  return <InlineNote {...props} icon="globe-outline" text={text} />;
}
