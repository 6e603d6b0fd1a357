import { noticeText } from '@rafta/logic/community';
import type { InboxNotice } from '@rafta/types/endpoints/notices';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/display/Avatar';
import { Icon } from '@/components/text/Icon';
import { Meta } from '@/components/text/Meta';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { useLanguage } from '@/i18n';
import { formatDateTime } from '@/i18n/format';
import { makeStyles } from '@/theme';
import { useOpenNotice } from './useOpenNotice';

export function NoticeRow({
  notice,
  fresh,
}: {
  notice: InboxNotice;
  fresh: boolean;
}): ReactElement {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const open = useOpenNotice();
  return (
    <Tappable onPress={() => open(notice)} style={styles.notice}>
      <View style={styles.sender}>
        {notice.from ? <Avatar seed={notice.from.id} /> : <Icon icon={Shield} />}
      </View>
      <View style={styles.story}>
        <Text>{noticeText(notice, useLanguage())}</Text>
        <Meta
          tone={fresh ? 'accent' : 'muted'}
          parts={[fresh && t('inbox.new'), formatDateTime(notice.at)]}
        />
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  notice: { flexDirection: 'row', gap: space.md, paddingVertical: space.xs },
  sender: {
    width: size.avatar,
    height: size.avatar,
    alignItems: 'center',
    justifyContent: 'center',
  },
  story: { flex: 1, gap: space.xs },
}));
