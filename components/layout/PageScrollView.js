import {ScrollView} from 'react-native';

import {SPACING} from '../../styles/spacing';
import {useScrollProps} from './useScrollProps';

const CONTENT_STYLE = {flexGrow: 1, gap: SPACING.md};

export default function PageScrollView(scrollViewProps) {
  return <ScrollView {...useScrollProps(CONTENT_STYLE)} {...scrollViewProps} />;
}
