import {
  useContext,
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';
import { describedBy } from '../../platform/surface';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { SheetShownContext } from '../overlays/shown';
import { FixedContext, mostScaleOf, Text, typeStyle } from '../Text';
import { makeStyles, SIZE, SPACE, useTheme } from '../theme';
import { Box, Field, type FieldProps } from './Field';
import { useKeys, type Key } from './KeyStrip';
import { memoControl } from '../memoControl';

type Passed = 'placeholder' | 'autoFocus' | 'autoCapitalize' | 'autoCorrect' | 'multiline' | 'inputMode';

export interface TextFieldProps extends FieldProps, Pick<TextInputProps, Passed | 'enterKeyHint'> {
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
  onBlur?: () => void;
  /** The keyboard's return key. */
  onSubmit?: () => void;
  disabled?: boolean;
  ref?: Ref<TextInputInstance>;
}

interface InputProps extends TextFieldProps {
  before?: ReactNode;
  after?: ReactNode;
  hideLabel?: boolean;
  keepLine?: boolean;
  /** Shown above the keyboard while the input has the focus. */
  keys?: Key[];
  selectTextOnFocus?: boolean;
}

/** Android raises no keyboard for a field that takes the focus before its sheet has appeared. */
function useAutoFocus(autoFocus: boolean | undefined, ref: TextFieldProps['ref']) {
  const input = useRef<TextInputInstance>(null);
  const sheetShown = useContext(SheetShownContext);
  useImperativeHandle(ref, () => input.current as TextInputInstance, []);
  useEffect(() => {
    if (autoFocus && sheetShown) input.current?.focus();
  }, [autoFocus, sheetShown]);
  return { ref: input, autoFocus: autoFocus && sheetShown === null };
}

export function Input(props: InputProps) {
  const { label, error, hint, fix, hideLabel, keepLine, before, after, keys, ...rest } = props;
  const { onChange, onFocus, onBlur, onSubmit, disabled, autoFocus, ref, ...native } = rest;
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const fixed = useContext(FixedContext);
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  const focusProps = useAutoFocus(autoFocus, ref);
  useKeys(focused ? keys : undefined);
  return (
    <Field {...{ label, error, hint, fix, hideLabel, keepLine, messageId }}>
      <Box focused={focused} invalid={!!error} locked={disabled}>
        {before}
        <TextInput
          {...focusProps}
          aria-label={label}
          {...describedBy(messageId, error ?? hint, !!error)}
          autoComplete="off"
          readOnly={disabled}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={mostScaleOf('body', fixed)}
          onChangeText={onChange}
          onSubmitEditing={onSubmit && (() => onSubmit())}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            fixed && styles.fixed,
            native.multiline && styles.multiline,
            after ? styles.beforeAffix : null,
            !native.value && styles.placeholder,
          ]}
          {...native}
        />
        {after}
      </Box>
    </Field>
  );
}

export const TextField = memoControl((props: TextFieldProps) => <Input {...props} />);

export function Affix({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <Text variant="label" color="secondary" style={styles.affix}>
      {children}
    </Text>
  );
}

interface NumberFieldProps extends TextFieldProps {
  /** Shown after the number, such as `%`. */
  unit?: string;
  whole?: boolean;
}

/** The strip is shown even so, for its Done: the iOS number pad has no key that closes it. */
const NO_KEYS: Key[] = [];

/** Holds the text as typed; reading it is the form's job. */
export const NumberField = memoControl(({ unit, whole, ...props }: NumberFieldProps) => (
  <Input
    inputMode={whole ? 'numeric' : 'decimal'}
    keys={NO_KEYS}
    after={unit ? <Affix>{unit}</Affix> : null}
    {...props}
  />
));

export function SearchField(props: Pick<TextFieldProps, 'label' | 'value' | 'onChange' | 'placeholder'>) {
  const styles = useStyles();
  return (
    <Input
      hideLabel
      inputMode="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder={props.label}
      before={
        <View style={styles.lens}>
          <Icon icon="search" color="secondary" size={22} />
        </View>
      }
      after={
        props.value ? (
          <IconButton icon="close" label="Clear search" onPress={() => props.onChange('')} />
        ) : null
      }
      {...props}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  input: {
    // A line height would push a single line off centre on iOS.
    fontSize: typeStyle('body').fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.target + SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  fixed: { fontSize: typeStyle('body', true).fontSize },
  multiline: { minHeight: 112, paddingVertical: SPACE.md, textAlignVertical: 'top' },
  // At 7:1, colour alone does not tell a placeholder from typed text.
  placeholder: { fontStyle: 'italic' },
  beforeAffix: { paddingRight: 2 },
  affix: { flexShrink: 0, paddingRight: SPACE.md },
  lens: { paddingLeft: SPACE.md },
}));
