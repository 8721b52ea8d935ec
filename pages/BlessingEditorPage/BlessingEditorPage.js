import {useBaseRecord} from '../../data/stores/useBaseRecord';
import BlessingSheet from './BlessingSheet';

export default function BlessingEditorPage({route}) {
  const baseRecord = useBaseRecord('blessing', route.params?.blessingId);
  return baseRecord !== undefined && <BlessingSheet baseRecord={baseRecord} />;
}
