import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../theme/tones';
import { RowGroup } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const FACT_ICONS = {
  password: 'lock-closed-outline',
  tracking: 'eye-off-outline',
  secrets: 'key-outline',
  sessions: 'school-outline',
  profile: 'person-outline',
  studies: 'calendar-outline',
  serverSession: 'cloud-outline',
  browsers: 'laptop-outline',
  posts: 'chatbubbles-outline',
  deletedStudies: 'calendar-outline',
  deletedAccess: 'link-outline',
  deletedPosts: 'chatbubbles-outline',
  keptCodes: 'key-outline',
  keptEnrolments: 'school-outline',
  holidays: 'sunny-outline',
  fonts: 'text-outline',
} satisfies Record<string, IconName>;

interface DataFactsProps {
  title: string;
  facts: (keyof typeof FACT_ICONS)[];
  tone?: Tone;
}

/** A section of read-only rows, each of which explains one kind of data. */
export function DataFacts({ title, facts, tone }: DataFactsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      <RowGroup>
        {facts.map((fact) => (
          <ListRow
            key={fact}
            leading={<IconTile icon={FACT_ICONS[fact]} tone={tone} />}
            title={t(`settings.facts.${fact}.title`)}
            subtitle={t(`settings.facts.${fact}.detail`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
