import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { layout } from '../layout';
import { Hint, Text } from '../Text';
import { DialogFrame } from './DialogFrame';

function TableLine({ cells: [label, ...figures], Cell }) {
  return (
    <View accessible style={layout.row}>
      <Cell style={styles.label}>{label}</Cell>
      {figures.map((figure, index) => (
        <Cell key={index} style={styles.figure}>
          {figure}
        </Cell>
      ))}
    </View>
  );
}

export function QuestionDialog({ title, message, table, choices, isRequired, answer }) {
  return (
    <DialogFrame title={title} onDismiss={isRequired ? undefined : () => answer()}>
      {message && <Text>{message}</Text>}
      {table && (
        <View>
          <TableLine cells={table.head} Cell={Hint} />
          {table.rows.map((cells) => (
            <TableLine key={cells[0]} cells={cells} Cell={Text} />
          ))}
        </View>
      )}
      <View style={choices.length > 2 ? layout.stack : [layout.wrap, styles.choices]}>
        {choices.map(({ label, kind, value }) => (
          <Button key={label} label={label} kind={kind} onPress={() => answer(value)} />
        ))}
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  choices: { justifyContent: 'flex-end' },
  label: { flex: 5 },
  figure: { flex: 4, textAlign: 'right' },
});
