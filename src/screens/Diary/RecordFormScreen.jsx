import { CommonActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import DiscardChangesSheet from '../../components/DiscardChangesSheet';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';

/**
 * A diary form with its Save button, its question before discarding and, given `onDelete`, its
 * Delete button. `onSave(values)` may return the navigation action that follows; the default goes back.
 */
export default function RecordFormScreen({
  title,
  form,
  onSave,
  onDelete,
  deleteTitle,
  deleteMessage,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [exitAction, setExitAction] = useState(null);
  const isSavedRef = useRef(false);
  // Null, 'asking' or 'confirmed'.
  const [deletion, setDeletion] = useState(null);

  useEffect(() => {
    if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation]);

  const submitForm = form.handleSubmit(values => {
    // A second press can arrive before the render that disables the button.
    if (!isSavedRef.current) {
      isSavedRef.current = true;
      setExitAction(onSave(values) ?? CommonActions.goBack());
    }
  });

  const deleteIfConfirmed = () => {
    if (deletion === 'confirmed') {
      onDelete();
      setExitAction(CommonActions.goBack());
    }
  };

  return (
    <Screen
      showsProfile
      title={title}
      headerRight={
        onDelete && (
          <IconButton
            icon={Trash}
            color="danger"
            label={t('delete')}
            onPress={() => setDeletion('asking')}
          />
        )
      }
      footer={
        <Button
          label={t('save')}
          isDisabled={exitAction !== null}
          onPress={submitForm}
        />
      }
    >
      {children}
      <DiscardChangesSheet hasChanges={isDirty && !exitAction} />
      <ConfirmSheet
        isVisible={deletion === 'asking'}
        title={deleteTitle}
        message={deleteMessage ?? t('diary:deleteMessage')}
        confirmLabel={t('delete')}
        onConfirm={() => setDeletion('confirmed')}
        onClose={() => setDeletion(null)}
        onHidden={deleteIfConfirmed}
      />
    </Screen>
  );
}
