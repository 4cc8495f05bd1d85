import { FormProvider } from 'react-hook-form';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Choices } from '../components/Chip';
import { ChoiceField } from '../components/fields/ChoiceFields';
import { AmountField, DecimalField } from '../components/fields/NumberFields';
import { optionsOf } from '../components/options';
import { PayHeadline, PayPreview } from '../components/pay/PayPreview';
import { TierFields } from '../components/pay/TierFields';
import { EditorScreen } from '../components/StackedScreen';
import { Hint } from '../components/Text';
import { useWording } from '../contexts/WordingContext';
import { PAY_TEMPLATES, PER_SHIFT_KINDS } from '../domain/entry/payForm';
import { usePayEditor } from '../hooks/usePayEditor';

export function PayEditorScreen() {
  const { t } = useWording();
  const { form, template, sections, chooseTemplate, showAll, save, remove } = usePayEditor();

  return (
    <FormProvider {...form}>
      <EditorScreen
        title={t('pay.title')}
        underTitle={<PayHeadline />}
        onSave={save}
        onDelete={remove}
      >
        <Card title={t('pay.howPaid')}>
          <Choices
            name={t('pay.howPaid')}
            options={optionsOf(t, 'pay.templates', Object.keys(PAY_TEMPLATES))}
            chosen={template}
            onChoose={chooseTemplate}
          />
          <Hint>{t(`pay.templateHints.${template}`)}</Hint>
        </Card>
        <Card>
          {sections.includes('fixed') && <AmountField name="fixed" label={t('pay.fixed')} />}
          {sections.includes('perShift') && (
            <>
              <AmountField name="perShift" label={t('pay.perShift')} />
              <ChoiceField
                name="perShiftKind"
                label={t('pay.perShiftKind')}
                options={optionsOf(t, 'pay.perShiftKinds', PER_SHIFT_KINDS)}
              />
            </>
          )}
          <DecimalField
            name="commissionRate"
            label={t('pay.commissionRate')}
            hint={t('pay.rateHint')}
          />
        </Card>
        {sections.includes('tiers') && <TierFields />}
        <Card title={t('pay.base')}>
          <DecimalField
            name="taxPercent"
            label={t('pay.taxPercent')}
            hint={t('pay.taxHint')}
            placeholder="0"
          />
          <DecimalField name="basePercent" label={t('pay.basePercent')} hint={t('pay.baseHint')} />
        </Card>
        {showAll && <Button icon="chevron-down" label={t('pay.moreOptions')} onPress={showAll} />}
        <PayPreview />
      </EditorScreen>
    </FormProvider>
  );
}
