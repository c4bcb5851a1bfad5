import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform, Text, type StyleProp, type TextStyle } from 'react-native';
import Markdown, { MarkdownIt, type ASTNode, type RenderRules } from 'react-native-markdown-display';
import { radius, tint, type Colors } from '@/constants/theme';
import { useColors } from '@/contexts/appearance';
import { toastFailure } from '@/services/feedback';
import { fontStyles } from '../ui/Text';

const allowedUrlPattern = /^(https?:\/\/|mailto:)/i;

// With `html` off, tags stay text. `typographer` is off because it would turn the answer "(c)" into "©".
const parser = MarkdownIt({ html: false, typographer: false, linkify: true });
parser.validateLink = (url: string) => allowedUrlPattern.test(url);
// Otherwise a file name such as main.py becomes a link.
parser.linkify.set({ fuzzyLink: false });

const openLink = (url: string) => openURL(url).catch(() => toastFailure('This link could not be opened.'));

function renderLink(node: ASTNode, url: string, label: ReactNode, style: StyleProp<TextStyle>) {
  return (
    <Text key={node.key} role="link" style={style} onPress={() => url && openLink(url)}>
      {label}
    </Text>
  );
}

const rules: RenderRules = {
  link: (node, children, _, styles) => renderLink(node, node.attributes.href, children, styles.link),
  blocklink: (node, children) => <Text key={node.key}>{children}</Text>,
  // An image becomes a link, so that opening a module contacts no other host.
  image: (node, _, __, styles) =>
    renderLink(node, node.attributes.src, `Picture: ${node.attributes.alt || node.attributes.src}`, [
      styles.body,
      styles.link,
    ]),
};

function createStyles(colors: Colors) {
  const createHeading = (fontSize: number) => ({
    ...fontStyles.bold,
    fontSize,
    lineHeight: fontSize + 8,
    marginTop: 8,
    marginBottom: 4,
  });
  const code = {
    fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
    fontSize: 14,
    backgroundColor: colors.page,
    borderColor: colors.border,
  };
  return {
    body: { ...fontStyles.regular, fontSize: 16, lineHeight: 24, color: colors.text },
    heading1: createHeading(22),
    heading2: createHeading(18),
    heading3: createHeading(16),
    heading4: createHeading(16),
    heading5: createHeading(14),
    heading6: createHeading(14),
    paragraph: { marginTop: 4, marginBottom: 8 },
    textgroup: { flexShrink: 1, maxWidth: '100%' },
    // The bold face is its own font family, so it must not be emboldened again.
    strong: { ...fontStyles.bold, fontWeight: 'normal' },
    link: { color: colors.ink.primary },
    list_item: { marginBottom: 4 },
    blockquote: {
      marginLeft: 0,
      marginVertical: 8,
      paddingHorizontal: 12,
      backgroundColor: tint(colors.fill.info),
      borderColor: colors.fill.info,
    },
    code_inline: { ...code, padding: 2 },
    code_block: code,
    fence: code,
    table: { marginVertical: 8, borderColor: colors.border, borderRadius: radius.badge, overflow: 'hidden' },
    th: { ...fontStyles.semibold, padding: 8, backgroundColor: colors.page },
    td: { padding: 8 },
    tr: { borderColor: colors.border },
    hr: { marginVertical: 8, backgroundColor: colors.border },
  } as const;
}

export function MarkdownText({ source }: { source: string }) {
  const styles = createStyles(useColors());
  return (
    <Markdown markdownit={parser} rules={rules} style={styles}>
      {source}
    </Markdown>
  );
}
