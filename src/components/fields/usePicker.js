import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useServices } from '../../contexts/ServicesContext';
import { useWording } from '../../contexts/WordingContext';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

/**
 * The phone's own date or time picker. Android's is a dialog; that of iOS is a view, which
 * `sheet` shows with Done.
 */
export function usePicker({ mode, label, onPick }) {
  const { picker } = useServices();
  const { t, language, is24Hour, firstWeekday } = useWording();
  const { dark } = useTheme();
  const [showing, setShowing] = useState(null);
  const options = { mode, is24Hour, firstWeekday };

  async function open(value) {
    Keyboard.dismiss();
    if (picker.Inline) {
      setShowing(value);
      return;
    }
    const picked = await picker.open({ ...options, value });
    if (picked) onPick(picked);
  }

  function finish() {
    setShowing(null);
    onPick(showing);
  }

  const sheet = showing && (
    <Sheet
      title={label}
      onClose={() => setShowing(null)}
      footer={<Button kind="filled" label={t('common.done')} onPress={finish} />}
    >
      <picker.Inline
        {...options}
        label={label}
        language={language}
        dark={dark}
        value={showing}
        onChange={setShowing}
      />
    </Sheet>
  );
  return { open, sheet };
}
