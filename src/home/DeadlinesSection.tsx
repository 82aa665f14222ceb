import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CourseworkItem } from '../coursework/coursework';
import { CourseworkRow } from '../coursework/CourseworkRow';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Section';

const MAX_ROW_COUNT = 8;

export function DeadlinesSection({ deadlines }: { deadlines: CourseworkItem[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (deadlines.length === 0) return null;
  return (
    <Section
      title={t('home.dueSoon')}
      action={{
        label: t('calendar.showAll', { count: deadlines.length }),
        onPress: () => navigation.navigate('Tabs', { screen: 'Coursework' }),
      }}
    >
      <RowGroup>
        {deadlines.slice(0, MAX_ROW_COUNT).map(({ id }) => (
          <CourseworkRow key={id} courseworkId={id} />
        ))}
      </RowGroup>
    </Section>
  );
}
