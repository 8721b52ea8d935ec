import {TextInput} from 'react-native';

/** Choose a value with `user.paste(screen.getByLabelText(label), value)`. */
export default function FakeDateTimeInput({
  label,
  maximumDate,
  onChange,
  onClose,
}) {
  function selectValue(value) {
    if (value > maximumDate) {
      throw new RangeError(`value ${value} exceeds maximumDate ${maximumDate}`);
    }
    onChange(value);
  }

  return (
    <TextInput aria-label={label} onBlur={onClose} onChangeText={selectValue} />
  );
}
