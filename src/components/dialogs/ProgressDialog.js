import { View } from 'react-native';
import { useWording } from '../../contexts/WordingContext';
import { layout } from '../layout';
import { ProgressBar } from '../ProgressBar';
import { Spinner } from '../Spinner';
import { Hint } from '../Text';
import { DialogFrame } from './DialogFrame';

export function ProgressDialog({ title, percent }) {
  const { format } = useWording();
  return (
    <DialogFrame title={title}>
      <ProgressBar label={title} percent={percent} tone="primary" />
      <View style={layout.spread}>
        <Spinner aria-hidden />
        <Hint>{format.percent(percent)}</Hint>
      </View>
    </DialogFrame>
  );
}
