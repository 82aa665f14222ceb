import type { JobKind } from '@belfry/core/model/job';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../ui/SegmentedControl';
import { useRegistrationConnection } from '../registrationConnections';

interface KindControlProps {
  connectionId: string;
  value: JobKind;
  onChange: (kind: JobKind) => void;
}

/** Renders nothing for a portal with one kind of registration. */
export function KindControl({ connectionId, value, onChange }: KindControlProps): ReactNode {
  const { t } = useTranslation();
  const kinds =
    useRegistrationConnection(connectionId)?.registrationPortal.registration.kinds ?? [];
  if (kinds.length < 2) return null;
  const options = kinds.map((kind) => ({ value: kind, label: t(`registration.kinds.${kind}`) }));
  return <SegmentedControl options={options} value={value} onChange={onChange} />;
}
