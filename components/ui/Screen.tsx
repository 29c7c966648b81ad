import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING, TAB_BAR_CLEARANCE } from '@/constants/tokens';
import { useOverflow } from '@/hooks/useOverflow';
import { useRefreshControl } from '@/hooks/useRefreshControl';

interface ScreenProps {
  header?: ReactNode;
  /** Buttons pinned to the bottom. */
  footer?: ReactNode;
}

const MIN_TOP_INSET = 12;
const FOOTER_PADDING = 16;
const CONTENT_STYLE = {
  flexGrow: 1,
  gap: 16,
  paddingHorizontal: SCREEN_PADDING,
  paddingTop: 4,
  paddingBottom: 32,
};

function useIsInTab(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** Zero in a tab, where the tab bar already covers the home indicator. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsInTab() ? 0 : bottom;
}

function Footer({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="gap-2.5 px-5 pt-3" style={{ paddingBottom: FOOTER_PADDING }}>
      {children}
    </View>
  );
}

/** Marks the edge where content scrolls under the footer. */
function FooterDivider(): ReactElement {
  return <View className="-mt-px h-px bg-divider" />;
}

/** A screen inside the safe area whose child fills it and scrolls by itself, such as a `PagedList`. */
export function ListScreen({
  header,
  footer,
  backgroundColor,
  children,
}: PropsWithChildren<ScreenProps & { backgroundColor?: string }>): ReactElement {
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  return (
    <View
      className="flex-1 bg-background"
      style={[
        { paddingTop: Math.max(top, MIN_TOP_INSET), paddingBottom },
        backgroundColor ? { backgroundColor } : null,
      ]}
    >
      {header}
      {children}
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

/** A scrolling screen. Its children are spaced evenly. */
export function Screen({
  onRefresh,
  children,
  ...props
}: PropsWithChildren<
  ScreenProps & { backgroundColor?: string; onRefresh?(): Promise<unknown> }
>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const { isOverflowing, scrollViewProps } = useOverflow();
  const isInTab = useIsInTab();
  return (
    <ListScreen {...props}>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[CONTENT_STYLE, isInTab && { paddingBottom: TAB_BAR_CLEARANCE }]}
        refreshControl={onRefresh && <RefreshControl {...refreshControl} />}
        {...scrollViewProps}
      >
        {children}
      </ScrollView>
      {props.footer && isOverflowing ? <FooterDivider /> : null}
    </ListScreen>
  );
}

/** A scrolling screen that keeps the focused field and the footer above the keyboard. */
export function FormScreen({ header, footer, children }: PropsWithChildren<ScreenProps>): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const { isOverflowing, scrollViewProps } = useOverflow();
  return (
    <ListScreen header={header}>
      <KeyboardAwareScrollView
        tabIndex={0}
        // Leaves room for the field's error line.
        bottomOffset={footerHeight + 40}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={CONTENT_STYLE}
        {...scrollViewProps}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="bg-background"
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {isOverflowing && <FooterDivider />}
            <Footer>{footer}</Footer>
          </View>
        </KeyboardStickyView>
      ) : null}
    </ListScreen>
  );
}
