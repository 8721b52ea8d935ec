import {useRef, useState} from 'react';

import {validateForm} from '../../logic/forms/validateForm';
import {useAction} from '../popups/useAction';
import {useDiscardPrompt} from '../popups/useDiscardPrompt';

/**
 * Holds a form's values and asks before they are discarded. `submitForm` passes
 * the valid values to `saveValues` and then to `navigateAfterSave`, or goes back
 * without one. Errors appear after the first submit.
 */
export function useEditorForm({
  formSchema,
  initialValues,
  saveValues,
  discardTitle,
  navigateAfterSave,
}) {
  const runAction = useAction();
  const inputsByFieldName = useRef({});
  const [openedValues] = useState(initialValues);
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isDirty = JSON.stringify(values) !== JSON.stringify(openedValues);
  const leaveScreen = useDiscardPrompt(isDirty, discardTitle);
  const {validValues, errors} = validateForm(formSchema, values);
  const visibleErrors = hasSubmitted ? errors : {};

  function updateValues(changedValues) {
    setValues(currentValues => ({...currentValues, ...changedValues}));
  }

  function focusField(fieldName) {
    inputsByFieldName.current[fieldName]?.focus();
  }

  function getTextFieldProps(fieldName) {
    return {
      ref: input => {
        inputsByFieldName.current[fieldName] = input;
      },
      value: values[fieldName],
      error: visibleErrors[fieldName],
      onChangeText: text => updateValues({[fieldName]: text}),
    };
  }

  async function submitForm() {
    setHasSubmitted(true);
    if (!validValues) {
      // Focus scrolls the field and its error into view.
      const [firstInvalidFieldName] = Object.keys(errors);
      focusField(firstInvalidFieldName);
      return;
    }
    if (await runAction(() => saveValues(validValues))) {
      leaveScreen(navigateAfterSave && (() => navigateAfterSave(validValues)));
    }
  }

  return {
    values,
    errors: visibleErrors,
    updateValues,
    focusField,
    getTextFieldProps,
    submitForm,
    leaveScreen,
  };
}
