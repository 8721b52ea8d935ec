export default function BrowserDateTimeInput({
  mode,
  label,
  value,
  maximumDate,
  theme,
  style,
  onChange,
}) {
  const {colors, colorScheme} = theme;
  const inputStyle = {
    ...style,
    background: colors.accentSoft,
    border: 0,
    borderRadius: 12,
    color: colors.text,
    colorScheme,
    font: '17px system-ui',
    minHeight: 44,
    padding: '0 16px',
  };

  function handleChange({target}) {
    if (target.validity.valid) {
      onChange(target.value);
    }
  }

  return (
    <input
      required
      aria-label={label}
      type={mode}
      defaultValue={value}
      max={maximumDate}
      style={inputStyle}
      onChange={handleChange}
    />
  );
}
