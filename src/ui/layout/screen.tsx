import { createContext, type ReactNode, type Ref, use, useRef, useState } from 'react';
import { type ScrollViewProps, type ViewInstance } from 'react-native';

import { useScreenFocus } from '../controls/access';
import { MainAction } from '../controls/button';
import { useTextSize } from '../theme/text-size';
import { COLUMN_WIDTH, FORM_WIDTH, makeStyles, space, TWO_COLUMN_WIDTH } from '../theme/theme';
import { useIsDesk } from '../theme/use-is-desk';
import { Box } from './box';
import { useInsets } from './insets';
import { KeyboardAwareScrollView, OverKeyboard } from './keyboard';
import { Stack } from './layout';
import { TopBar, type TopBarProps } from './top-bar';

interface Props extends TopBarProps {
  children?: ReactNode;
  /** Stays at the bottom, under the thumb and above the keyboard. */
  footer?: ReactNode;
  /** `form` scrolls inside a margin, `scroll` from edge to edge; with `fill`, a `List` scrolls. */
  layout?: 'form' | 'scroll' | 'fill';
  /** Uses the whole width of a tablet or desktop. */
  wide?: boolean;
  /** Has room for `Columns`. */
  roomy?: boolean;
  /** A pane at the side of a wide screen. */
  aside?: ReactNode;
}

const DESK_FOOTER_WIDTH = 420;

const FooterHeight = createContext(0);

/** The frame of every screen, and the one owner of insets and the keyboard. */
export function Screen(props: Props) {
  const { children, footer, layout = 'scroll', wide, roomy, aside, ...bar } = props;
  const styles = useStyles();
  const { bottom, left, right } = useInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const frame = useRef<ViewInstance>(null);
  useScreenFocus(frame, bar.title);
  const mainAction = useRef(null);
  const isDesk = useIsDesk();
  const { scale } = useTextSize();
  const oneColumn = layout === 'form' ? FORM_WIDTH : COLUMN_WIDTH;
  const maxWidth = wide ? undefined : (roomy && isDesk ? TWO_COLUMN_WIDTH : oneColumn) * scale;
  const column = [styles.column, { maxWidth }];
  // A button as wide as a desktop's list would not look like one.
  const footerWidth = isDesk &&
    !wide &&
    layout !== 'form' && [styles.deskFooter, { maxWidth: DESK_FOOTER_WIDTH * scale }];

  return (
    <Box ref={frame} style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      <TopBar {...bar} maxWidth={maxWidth} />
      <MainAction value={layout === 'form' ? mainAction : null}>
        <Box role="main" style={styles.panes}>
          <Box style={styles.fill}>
            <FooterHeight value={footer ? footerHeight : 0}>
              <Box
                style={[
                  styles.fill,
                  layout === 'fill' && column,
                  !footer && { marginBottom: bottom },
                ]}
              >
                {layout === 'fill' ? (
                  children
                ) : (
                  <ScreenScroll contentContainerStyle={[column, styles[layout]]}>
                    {children}
                  </ScreenScroll>
                )}
              </Box>
            </FooterHeight>
            {footer ? (
              <OverKeyboard onHeight={setFooterHeight}>
                <Box style={[styles.footer, { paddingBottom: bottom }]}>
                  <Box style={column}>
                    <Stack gap="sm" style={[styles.footerContent, footerWidth]}>
                      {footer}
                    </Stack>
                  </Box>
                </Box>
              </OverKeyboard>
            ) : null}
          </Box>
          {aside ? <Box style={styles.aside}>{aside}</Box> : null}
        </Box>
      </MainAction>
    </Box>
  );
}

/** Keeps the focused field clear of the keyboard, and of the footer that rides on it. */
export function ScreenScroll(props: ScrollViewProps & { ref?: Ref<never> }) {
  const footerHeight = use(FooterHeight);
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      bottomOffset={footerHeight + space.xl}
      {...props}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  aside: { width: '34%', maxWidth: 420, borderLeftWidth: 1, borderColor: colors.divider },
  column: { width: '100%', alignSelf: 'center' },
  scroll: { flexGrow: 1, paddingBottom: space.xl },
  form: { flexGrow: 1, padding: space.lg, gap: space.md },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.divider },
  deskFooter: { width: '100%', alignSelf: 'flex-end' },
  footerContent: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
