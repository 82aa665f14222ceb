import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../account/formatter';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { useNowMs } from '../../ui/useNowMs';
import { getTargetTitle } from '../catalogue/targetText';
import type { JobDraft } from '../form/drafts';
import { parseRunTime } from '../form/runTime';
import { formatRunTime } from '../formatRunTime';
import { STATE_APPEARANCES } from '../jobAppearance';

export function DraftRow({ draft, onPress }: { draft: JobDraft; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter(draft.timeZone);
  const nowMs = useNowMs();
  const time = parseRunTime(draft.time, draft.timeZone);
  return (
    <ListRow
      title={getTargetTitle(draft.target)}
      subtitle={time.ok ? formatRunTime(formatter, time.runAt, nowMs) : undefined}
      leading={<IconTile {...STATE_APPEARANCES.draft} />}
      trailing={<Pill label={t('registration.states.draft')} />}
      onPress={onPress}
    />
  );
}
