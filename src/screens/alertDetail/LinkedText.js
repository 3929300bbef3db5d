import { Alert, Linking, Text } from 'react-native';
import { AppText } from '../../components/AppText';
import { splitTextLinks } from '../../domain/textLinks';
import { createThemedStyles } from '../../theme/theme';

async function openLink(url) {
  try {
    await Linking.openURL(url);
  } catch {
    Alert.alert(
      'Couldn’t open this link',
      'Press and hold it to copy it instead.',
    );
  }
}

/** Selectable text from the server, in which http and https URLs open in the browser. */
export function LinkedText({ text, ...textProps }) {
  const styles = useStyles();

  return (
    <AppText selectable {...textProps}>
      {splitTextLinks(text).map((segment, index) =>
        segment.url ? (
          <Text
            key={index}
            role="link"
            onPress={() => openLink(segment.url)}
            style={styles.link}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles(colors => ({
  link: { color: colors.link, textDecorationLine: 'underline' },
}));
