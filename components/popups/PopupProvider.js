import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';

import Celebration from './Celebration';
import ConfirmPopup from './ConfirmPopup';
import MenuPopup from './MenuPopup';
import {PopupContext} from './PopupContext';
import Toast from './Toast';
import {useAndroidBack} from './useAndroidBack';

function createPopups({setDialog, setToast, setCelebration}) {
  let nextKey = 0;
  let closeLastDialog = null;

  function showDialog(Component, props) {
    closeLastDialog?.();
    // Unlike Keyboard.dismiss(), this also blurs the rich text editor.
    KeyboardController.dismiss();
    return new Promise(resolve => {
      function closeDialog(result = false) {
        setDialog(null);
        resolve(result);
      }
      closeLastDialog = closeDialog;
      setDialog({
        closeDialog,
        element: <Component key={nextKey++} {...props} onClose={closeDialog} />,
      });
    });
  }

  return {
    confirmAction: props => showDialog(ConfirmPopup, props),
    showMenu: props => showDialog(MenuPopup, props),
    showToast: props =>
      setToast(
        <Toast key={nextKey++} {...props} onClose={() => setToast(null)} />,
      ),
    showCelebration: props =>
      setCelebration(
        <Celebration
          key={nextKey++}
          {...props}
          onClose={() => setCelebration(null)}
        />,
      ),
  };
}

// Popups are views, not native modals: iOS cannot present one native modal
// while another is open or closing.
export default function PopupProvider({children}) {
  const [dialog, setDialog] = useState(null);
  const [toast, setToast] = useState(null);
  const [celebration, setCelebration] = useState(null);
  const popups = useMemo(
    () => createPopups({setDialog, setToast, setCelebration}),
    [],
  );
  useAndroidBack(dialog?.closeDialog);

  return (
    <PopupContext value={popups}>
      <View
        aria-hidden={dialog !== null}
        collapsable={false}
        style={styles.content}>
        {children}
      </View>
      {toast}
      {celebration}
      {dialog && <View style={styles.dialog}>{dialog.element}</View>}
    </PopupContext>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  dialog: {inset: 0, overflow: 'hidden', position: 'absolute'},
});
