import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { ColorName } from '../../theme/colors';
import { splitIntoLinks } from '../../utils/splitIntoLinks';
import { AppText } from '../common/AppText';

interface LinkedTextProps {
  text: string;
  color: ColorName;
  linkColor: ColorName;
}

/** Copyable text whose web and e-mail addresses can be tapped. */
export const LinkedText = memo(function LinkedTextView({
  text,
  color,
  linkColor,
}: LinkedTextProps): ReactElement {
  return (
    <AppText selectable color={color}>
      {splitIntoLinks(text).map((segment, index) =>
        segment.url ? (
          <Link key={index} text={segment.text} url={segment.url} color={linkColor} />
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
});

function Link({ text, url, color }: { text: string; url: string; color: ColorName }): ReactElement {
  const openLink = useOpenLink(url);

  return (
    <AppText role="link" color={color} onPress={openLink} style={styles.link}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
