import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { listNumbers } from '../../domain/firmware';
import { isSupportedInput } from '../../domain/profiles/profile';
import { Card } from '../common/Card';
import { DropdownField } from '../common/DropdownField';
import { Section } from '../common/Section';
import { NameField } from '../fields/NameField';
import { ActionAndOutputFields, DurationSection } from '../fields/OutputActionFields';
import type { ProfileFormValues } from './profileFormValues';

/** Edits the ProfileFormValues of the enclosing FormProvider. */
export function ProfileForm({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { value, onChange } = useController<ProfileFormValues, 'inputNo'>({
    name: 'inputNo',
  }).field;
  const formatInput = (inputNo: number) => t('profiles.inputName', { inputNo });
  return (
    <>
      <Card>
        <NameField />
      </Card>
      <Section icon="swap-horizontal" title={t('fields.whatItDoes')}>
        <Card>
          <DropdownField
            label={t('profiles.input')}
            value={value}
            valueText={formatInput(value)}
            options={listNumbers(device.limits.inputCount).map((inputNo) => ({
              value: inputNo,
              label: formatInput(inputNo),
            }))}
            error={isSupportedInput(device, value) ? null : t('profiles.invalidInput')}
            onChange={onChange}
          />
          <ActionAndOutputFields device={device} />
        </Card>
      </Section>
      <DurationSection device={device} />
    </>
  );
}
