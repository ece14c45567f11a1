import { findLinks } from '@gtd/core/notes/links';
import { useMemo, useState } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { showToast } from '@/stores/shell/toasts';
import { SIZES } from '@/utils/theme';
import AppText from '../AppText';
import Chip from '../Chip';
import Icon from '../Icon';
import Tappable from '../Tappable';
import { LINK_KINDS } from './linkKinds';

interface LinksProps {
  /** As they are saved, so that the search runs at a pause in typing and not at each key. */
  texts: readonly (string | null)[];
}

const AT_FIRST = 4;
const MORE = 50;

function openOnPhone(url: string) {
  Linking.openURL(url).catch(() =>
    showToast('note', { message: 'No app on this device can open this link.' }),
  );
}

/** A browser opens a real link by itself, and offers its own menu for it. */
function opening(url: string) {
  if (Platform.OS !== 'web') return { onPress: () => openOnPhone(url) };
  const hrefAttrs = url.startsWith('http') ? { target: '_blank', rel: 'noreferrer' } : undefined;
  return { href: url, hrefAttrs, onPress: () => undefined };
}

/** The web links, e-mail addresses and phone numbers in a record's words. Each opens in one tap. */
export default function Links({ texts }: LinksProps) {
  const [shown, setShown] = useState(AT_FIRST);
  const text = texts.join('\n');
  const links = useMemo(() => findLinks([text], shown + 1), [text, shown]);
  if (links.length === 0) return null;

  return (
    <View style={styles.links}>
      {links.slice(0, shown).map(({ kind, text, url }) => (
        <Tappable key={url} role="link" aria-label={text} style={styles.link} {...opening(url)}>
          <Icon name={LINK_KINDS[kind].icon} size={14} color="accentText" />
          <AppText variant="label" color="accentText" numberOfLines={1} style={styles.text}>
            {text}
          </AppText>
        </Tappable>
      ))}
      {links.length > shown && <Chip label="More links" onPress={() => setShown(shown + MORE)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginHorizontal: -6 },
  link: {
    minHeight: SIZES.touch,
    maxWidth: '100%',
    paddingHorizontal: 6,
    borderRadius: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  text: { flexShrink: 1 },
});
