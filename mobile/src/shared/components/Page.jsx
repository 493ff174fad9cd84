import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardScroll } from '../device/keyboard';
import { colors, flow, space } from '../theme';
import { RoundButton } from './buttons';
import { Txt } from './Txt';

/** The bar of a pushed screen or, with `close`, of a modal. */
export function BackBar({ close, action, children }) {
  const navigation = useNavigation();
  return (
    <View style={[flow.row, styles.bar]}>
      <RoundButton icon={close ? 'X' : 'ChevronLeft'} label={close ? 'Close' : 'Back'} onPress={navigation.goBack} />
      <View style={flow.fill}>{children}</View>
      {action}
    </View>
  );
}

function Heading({ title, subtitle, action, pushed }) {
  if (!title) return null;
  return (
    <View style={styles.heading}>
      <View style={flow.row}>
        <Txt kind={pushed ? 'title' : 'hero'} style={pushed ? flow.fill : styles.hero}>
          {title}
        </Txt>
        {!pushed && action}
      </View>
      {subtitle ? <Txt kind="soft">{subtitle}</Txt> : null}
    </View>
  );
}

/** The ground of a screen, clear of the status bar and, with `fullScreen` (no tab bar), of the home bar. */
export function PageFrame({ back, close, action, footer, fullScreen = close, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: fullScreen ? insets.bottom : 0 }]}>
      {(back || close) && <BackBar close={close} action={action} />}
      {children}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

/** A scrolling screen. A tab's root has the large title; `back` or `close` adds the bar. */
export function Page({ title, subtitle, children, ...frame }) {
  return (
    <PageFrame {...frame}>
      <KeyboardScroll
        bottomOffset={96}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Heading title={title} subtitle={subtitle} action={frame.action} pushed={frame.back || frame.close} />
        {children}
      </KeyboardScroll>
    </PageFrame>
  );
}

/** A Page around a list of any length; `list` holds FlatList's props. */
export function ListPage({ title, subtitle, header, after, list, ...frame }) {
  return (
    <PageFrame {...frame}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        initialNumToRender={8}
        contentContainerStyle={[styles.content, styles.list]}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <Heading title={title} subtitle={subtitle} action={frame.action} pushed={frame.back} />
            {header}
          </View>
        }
        ListFooterComponent={after ? <View style={flow.loose}>{after}</View> : null}
        {...list}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { paddingHorizontal: space.md, paddingVertical: space.sm, gap: 12 },
  hero: { flexGrow: 1 }, // One word, which must not break; its action gives way.
  heading: { gap: space.xs },
  content: { flexGrow: 1, padding: space.lg, paddingTop: space.md, gap: space.md },
  list: { gap: 10 },
  listHeader: { gap: space.md, marginBottom: 2 },
  footer: {
    padding: space.md,
    paddingHorizontal: space.lg,
    gap: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
