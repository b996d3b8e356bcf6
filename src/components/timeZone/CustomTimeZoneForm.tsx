import { valibotResolver } from '@hookform/resolvers/valibot';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TimeZoneSettings } from '../../domain/configuration/settings';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { AppButton } from '../common/AppButton';
import { BottomBar } from '../common/BottomBar';
import { Card, RowCard } from '../common/Card';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { SwitchRow } from '../common/ToggleRow';
import { SignedTimeInput } from './SignedTimeInput';
import { TransitionSection } from './TransitionSection';
import { createZoneFormValues, zoneFormSchema } from './zoneFormValues';

interface CustomTimeZoneFormProps {
  settings: TimeZoneSettings;
  /** The user turned daylight saving on for a zone that has no known rule. */
  isRuleRequired: boolean;
  onSubmit: (settings: TimeZoneSettings) => void;
}

export function CustomTimeZoneForm({
  settings,
  isRuleRequired,
  onSubmit,
}: CustomTimeZoneFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    mode: 'onTouched',
    resolver: valibotResolver(zoneFormSchema),
    defaultValues: createZoneFormValues({
      ...settings,
      dstEnabled: settings.dstEnabled || isRuleRequired,
    }),
  });
  const { value: dstEnabled, onChange: setDstEnabled } = useController({
    control: form.control,
    name: 'dstEnabled',
  }).field;
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit((customSettings) => {
    allowLeaving();
    onSubmit(customSettings);
  });

  return (
    <Screen
      header={<ScreenHeader title={t('timeZone.custom.title')} exitKind="close" />}
      footer={
        <BottomBar>
          <AppButton mode="contained" label={t('common.done')} onPress={submitForm} />
        </BottomBar>
      }
    >
      <FormProvider {...form}>
        <ScrollContent>
          {isRuleRequired && <Notice message={t('timeZone.custom.ruleRequired')} />}
          <Card>
            <SignedTimeInput
              name="standardOffsetMin"
              label={t('timeZone.custom.offset')}
              hint={t('timeZone.custom.offsetHint')}
              errorText={t('timeZone.custom.offsetError')}
            />
          </Card>
          <RowCard>
            <SwitchRow title={t('timeZone.dst')} value={dstEnabled} onChange={setDstEnabled} />
          </RowCard>
          {dstEnabled && (
            <>
              <Card>
                <SignedTimeInput
                  name="dstRule.offsetMin"
                  label={t('timeZone.custom.dstOffset')}
                  hint={t('timeZone.custom.dstOffsetHint')}
                  errorText={t('timeZone.custom.dstOffsetError')}
                />
              </Card>
              <TransitionSection kind="start" />
              <TransitionSection kind="end" />
            </>
          )}
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}
