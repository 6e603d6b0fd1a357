import { namesIn, type PageField } from '@rafta/logic/collection';
import type { Book } from '@rafta/types';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Tappable } from '@/components/controls/Tappable';
import { Icon } from '@/components/text/Icon';
import { Text, type TextProps } from '@/components/text/Text';
import { useNavigation } from '@/lib/navigation';
import { makeStyles, useTheme } from '@/theme';
import { seriesLabel } from '@/entities/book/useDetailText';

interface Props extends Pick<TextProps, 'variant' | 'tone'> {
  book: Book;
  fields: readonly PageField[];
  style?: StyleProp<ViewStyle>;
}

/** A book's authors, translators, publisher or series, each leading to its page. */
export function NameLinks({ book, fields, style, ...text }: Props): ReactElement | null {
  const { size } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const links = fields.flatMap((field) =>
    namesIn(book, field).map((name, index) => {
      const entry = field === 'series' && book.series[index];
      return { field, name, label: entry ? seriesLabel(entry) : name };
    }),
  );
  if (links.length === 0) return null;
  return (
    <View style={[styles.links, style]}>
      {links.map(({ field, name, label }, index) => (
        <Tappable
          key={index}
          role="link"
          style={styles.link}
          onPress={() => navigation.push('NamePage', { field, name })}
        >
          {field === 'series' && <Icon icon={Layers} size={size.iconSmall} />}
          <Text {...text} style={styles.name}>
            {label}
          </Text>
          <Icon icon={ChevronRight} size={size.iconSmall} />
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  name: { flexShrink: 1 },
}));
