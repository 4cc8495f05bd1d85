import { useWording } from '../../contexts/WordingContext';
import { savedSearchForm } from '../../domain/entry/searchForm';
import { criteriaInWords } from '../../i18n/phrases';
import { SwitchField } from '../fields/ChoiceFields';
import { TextField } from '../fields/TextField';
import { FormSheet } from '../FormSheet';
import { Text } from '../Text';

/** Names a search, new or saved. */
export function SearchNameSheet({ search: { name = '', auto = false, criteria }, ...props }) {
  const wording = useWording();
  const { t } = wording;
  return (
    <FormSheet schemaOf={savedSearchForm} values={{ name, auto }} {...props}>
      <Text>{criteriaInWords(wording, criteria)}</Text>
      <TextField name="name" label={t('search.name')} />
      <SwitchField name="auto" title={t('search.auto')} description={t('search.autoHint')} />
    </FormSheet>
  );
}
