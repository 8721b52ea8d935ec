import {useRef} from 'react';

import {usePopups} from '../../components/popups/PopupContext';
import {useAction} from '../../components/popups/useAction';
import {useServices} from '../../data/AppContext';
import {translate} from '../../logic/localization/translate';
import {formatContentAsText} from '../../logic/share/cardContent';
import {CARD_SIZE} from '../../logic/share/cardLayout';

/** Shares or saves the card that `cardRef` is attached to. */
export function useCardActions(content) {
  const {photoLibrary, sharing, systemSettings, viewCapture} = useServices();
  const {confirmAction, showToast} = usePopups();
  const runAction = useAction();
  const cardRef = useRef(null);

  async function captureCard(consumeImage) {
    const uri = await viewCapture.captureView(cardRef.current, CARD_SIZE);
    try {
      return await consumeImage(uri);
    } finally {
      viewCapture.releaseCapture(uri);
    }
  }

  async function shareImage() {
    // Receiving apps cache a thumbnail by file name, so each name is new.
    const fileName = `Lamplit-${Date.now()}.png`;
    await captureCard(uri =>
      sharing.shareFile({uri, fileName, mimeType: 'image/png'}),
    );
  }

  async function offerSettings() {
    const isConfirmed = await confirmAction({
      title: translate('shareCardPage.deniedTitle'),
      message: translate('shareCardPage.deniedMessage'),
      confirmLabel: translate('actions.openSettings'),
      isDestructive: false,
    });
    if (isConfirmed) {
      await systemSettings.openAppSettings();
    }
  }

  async function saveImage() {
    const result = await captureCard(uri => photoLibrary.saveImage(uri));
    if (result === 'denied') {
      await offerSettings();
    } else {
      showToast({message: translate('shareCardPage.saved')});
    }
  }

  function shareText() {
    return sharing.shareText(formatContentAsText(content));
  }

  return {
    cardRef,
    saveImage: () =>
      runAction(saveImage, translate('shareCardPage.saveFailed')),
    shareImage: () =>
      runAction(shareImage, translate('shareCardPage.shareFailed')),
    shareText: () =>
      runAction(shareText, translate('shareCardPage.shareFailed')),
  };
}
