import { useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { useLogbook } from '../../contexts/LogbookContext';
import { useWording } from '../../contexts/WordingContext';
import { knownDetailKeys } from '../../domain/suggestions';
import { Button, IconButton } from '../Button';
import { Card } from '../Card';
import { FieldPair } from '../fields/FieldFrame';
import { Suggestions } from '../fields/Suggestions';
import { TextField } from '../fields/TextField';
import { Hint } from '../Text';

export function DetailsCard() {
  const { t } = useWording();
  const { book } = useLogbook();
  const { setFocus } = useFormContext();
  const { fields, append, remove } = useFieldArray({ name: 'details' });
  const [activeId, setActiveId] = useState(null);

  return (
    <Card title={t('shift.details')}>
      {fields.length === 0 && <Hint>{t('shift.detailsHint')}</Hint>}
      {fields.map(({ id }, index) => (
        <View key={id}>
          <FieldPair>
            <TextField
              name={`details.${index}.key`}
              label={t('shift.detailKey')}
              next={`details.${index}.value`}
              onFocus={() => setActiveId(id)}
              isPaired
            />
            <TextField
              name={`details.${index}.value`}
              label={t('shift.detailValue')}
              onFocus={() => setActiveId(null)}
              button={
                <IconButton
                  icon="delete-outline"
                  tone="error"
                  label={t('shift.removeDetail')}
                  onPress={() => remove(index)}
                />
              }
              isPaired
            />
          </FieldPair>
          {activeId === id && (
            <Suggestions
              name={`details.${index}.key`}
              candidates={knownDetailKeys(book.shifts)}
              onPicked={() => setFocus(`details.${index}.value`)}
            />
          )}
        </View>
      ))}
      <Button
        kind="outlined"
        icon="plus"
        label={t('shift.addDetail')}
        onPress={() => append({ key: '', value: '' })}
      />
    </Card>
  );
}
