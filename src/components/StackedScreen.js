import { useNavigation } from '@react-navigation/native';
import { useWording } from '../contexts/WordingContext';
import { Button, ButtonRow, IconButton } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Screen } from './Screen';

/** A screen pushed over the tabs, with a way back. */
export function StackedScreen(props) {
  const navigation = useNavigation();
  const { t } = useWording();
  return (
    <Screen
      left={<IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />}
      {...props}
    />
  );
}

/** Save stays in view at the foot. Delete is in the header, away from the thumb that saves. */
export function EditorScreen({ onSave, saveLabel, onDelete, besideSave, ...props }) {
  const { t } = useWording();
  return (
    <StackedScreen
      right={
        onDelete && (
          <IconButton
            icon="delete-outline"
            tone="error"
            label={t('common.delete')}
            onPress={onDelete}
          />
        )
      }
      footer={
        <DoubleTapGuard>
          <ButtonRow>
            {besideSave}
            <Button kind="filled" grows label={saveLabel ?? t('common.save')} onPress={onSave} />
          </ButtonRow>
        </DoubleTapGuard>
      }
      {...props}
    />
  );
}
