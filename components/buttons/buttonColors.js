export const BUTTON_COLORS = {
  filled: {background: 'accent', foreground: 'onAccent'},
  soft: {background: 'accentSoft', foreground: 'accent'},
  surface: {background: 'surface', foreground: 'accent'},
  text: {background: 'transparent', foreground: 'accent'},
  plain: {background: 'transparent', foreground: 'text'},
  muted: {background: 'transparent', foreground: 'textMuted'},
  danger: {background: 'dangerSoft', foreground: 'danger'},
  dangerText: {background: 'transparent', foreground: 'danger'},
};
