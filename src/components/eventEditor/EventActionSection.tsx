import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { OutputActionFields } from '../fields/OutputActionFields';

export function EventActionSection({ device }: { device: Device | undefined }) {
  const { t } = useTranslation();
  return (
    <Section icon="swap-horizontal" title={t('fields.whatItDoes')}>
      <Card>
        <OutputActionFields device={device} />
      </Card>
    </Section>
  );
}
