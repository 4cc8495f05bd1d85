import { useRef, useState } from 'react';
import { useLogbook } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { PAY_TEMPLATES, payAsTyped, payForm, templateOf } from '../domain/entry/payForm';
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

  const leftBehind = useRef({});

  function chooseTemplate(name) {
    const typed = form.getValues();
    leftBehind.current[template] = { values: structuredClone(typed), leads: sections };
    const { values, leads } = leftBehind.current[name] ?? PAY_TEMPLATES[name];
    // A rate that the last template filled in says nothing about this one.
    const wasFilledIn = typed.commissionRate === PAY_TEMPLATES[template].values.commissionRate;
    form.reset({ ...typed, ...(wasFilledIn && { commissionRate: '' }), ...values });
    setTemplate(name);
    setSections(leads);
  }

  const remove = async () =>
    (await confirm({
      title: t('pay.deleteTitle'),
      message: t('pay.deleteMessage'),
      label: t('common.delete'),
      kind: 'danger',
    })) && changeTerms({ payRule: null });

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
