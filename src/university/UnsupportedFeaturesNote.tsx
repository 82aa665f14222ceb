import type { Institution } from '@belfry/core/model/institution';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui/Banner';
import { listFeatures } from './connect/institutions';

export function UnsupportedFeaturesNote({ institution }: { institution: Institution }): ReactNode {
  const { t } = useTranslation();
  const features = listFeatures(institution, { isSupported: false })
    .map((feature) => t(`university.features.${feature}`))
    .join(', ');
  if (features === '') return null;
  return <Banner tone="neutral" message={t('university.detail.unsupported', { features })} />;
}
