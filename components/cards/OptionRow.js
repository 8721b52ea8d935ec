import CheckCircle from '../inputs/CheckCircle';
import ListRow from './ListRow';

// At the largest text size, such a word would break beside the circle.
const LONG_WORD_PATTERN = /\S{11}/;

export default function OptionRow({label, isSelected, ...rowProps}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      label={label}
      canStack={LONG_WORD_PATTERN.test(label)}
      trailing={<CheckCircle isChecked={isSelected} />}
      {...rowProps}
    />
  );
}
