import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';

import Button from '../../components/buttons/Button';
import TextField from '../../components/inputs/TextField';
import Form from '../../components/layout/Form';
import {useDiscardPrompt} from '../../components/popups/useDiscardPrompt';
import {translate} from '../../logic/localization/translate';

export default function PasteListForm({kind, text, onChangeText, onSubmit}) {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isEmpty = text.trim() === '';
  const getString = name => translate(`pasteListPage.${kind}.${name}`);
  useDiscardPrompt(!isEmpty);

  function showEmptyError() {
    // The keyboard would cover the message under the tall field.
    Keyboard.dismiss();
    setIsSubmitted(true);
  }

  return (
    <Form
      footer={
        <Button
          label={translate('pasteListPage.preview')}
          onPress={isEmpty ? showEmptyError : onSubmit}
        />
      }>
      <TextField
        multiline
        autoCorrect={false}
        label={getString('label')}
        placeholder={getString('placeholder')}
        hint={getString('hint')}
        error={isSubmitted && isEmpty ? getString('emptyError') : null}
        value={text}
        onChangeText={onChangeText}
        style={styles.input}
      />
    </Form>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 244},
});
