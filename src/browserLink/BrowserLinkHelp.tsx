import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const TOPICS = [
  { name: 'request', icon: 'extension-puzzle-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
  { name: 'autofill', icon: 'phone-portrait-outline' },
] as const;

export function BrowserLinkHelp(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('browserLink.help.title')}>
      <RowGroup>
        {TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`browserLink.help.${name}.title`)}
            subtitle={t(`browserLink.help.${name}.message`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
