import { useRef, useState } from 'react';
import { useLogbook } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import {
  copyTemplateValues,
  PAY_TEMPLATES,
  payAsTyped,
  payForm,
  templateOf,
} from '../domain/entry/payForm';
import { typicalPeriod } from '../domain/figures';
import { useToday } from './useClock';
import { useEditor } from './useEditor';
import { useTermsChange } from './useTermsChange';
import { useAttempt } from './useAttempt';

const SECTIONS = ['fixed', 'perShift', 'tiers'];

export function usePayEditor() {
  const { book } = useLogbook();
  const { t, write } = useWording();
  const { confirm } = useAttempt();
  const today = useToday();
  const changeTerms = useTermsChange();

  const { form, submit, finishWith } = useEditor(payForm, () => {
    const { revenue, shiftCount } = typicalPeriod(book, today);
    return {
      ...payAsTyped(book.settings, write),
      previewRevenue: write.amount(revenue),
      previewShifts: write.number(shiftCount),
    };
  });

  const [template, setTemplate] = useState(() => templateOf(form.getValues()));
  const [sections, setSections] = useState(() =>
    SECTIONS.filter((name) => form.getValues(name).length > 0),
  );

  const inputByTemplate = useRef({});

  function chooseTemplate(name) {
    const currentValues = form.getValues();
    inputByTemplate.current[template] = {
      values: copyTemplateValues(currentValues),
      visibleSections: sections,
    };
    const { values, visibleSections } = inputByTemplate.current[name] ?? PAY_TEMPLATES[name];
    // The previous template's default `commissionRate` does not carry over.
    const hasDefaultRate =
      currentValues.commissionRate === PAY_TEMPLATES[template].values.commissionRate;
    form.reset({ ...currentValues, ...(hasDefaultRate && { commissionRate: '' }), ...values });
    setTemplate(name);
    setSections(visibleSections);
  }

  // `commissionRate` is cleared too: without its rule, a template's 0 or 100 gives the wrong pay.
  const remove = async () =>
    (await confirm({
      title: t('pay.deleteTitle'),
      message: t('pay.deleteMessage'),
      label: t('common.delete'),
      kind: 'danger',
    })) && changeTerms({ commissionRate: null, payRule: null });

  return {
    form,
    template,
    sections,
    chooseTemplate,
    showAll: sections.length < SECTIONS.length && (() => setSections(SECTIONS)),
    save: () => submit(changeTerms),
    remove: book.settings.payRule && (() => finishWith(remove)),
  };
}
