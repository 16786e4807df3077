import { createStyles, fonts, radius, sizes } from '@/theme';

/** The box and input text that all form controls share. */
export const useFieldStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    backgroundColor: colors.surface,
    borderRadius: radius.field,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  disabled: { backgroundColor: colors.fill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2 * sizes.border,
    paddingHorizontal: 14,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  figure: { fontFamily: fonts.monoMedium },
}));
