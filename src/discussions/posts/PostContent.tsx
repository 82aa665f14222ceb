import type { Post } from '@belfry/core/model/post';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/scopes';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { AttachmentView } from '../attachments/AttachmentView';
import { splitLinks } from './splitLinks';

export function PostContent({ post }: { post: Pick<Post, 'body' | 'attachments'> }): ReactNode {
  const openLink = useAsyncAction(useServices().links.openExternalUrl);
  const segments = useMemo(() => splitLinks(post.body), [post.body]);
  return (
    <>
      {post.body !== '' && (
        <Text selectable>
          {segments.map(({ text, url }, index) =>
            url === null ? (
              text
            ) : (
              <Text
                key={index}
                role="link"
                color="primary"
                style={styles.link}
                onPress={() => openLink.run(url)}
              >
                {text}
              </Text>
            ),
          )}
        </Text>
      )}
      {post.attachments.map((attachment) => (
        <AttachmentView key={attachment.id} attachment={attachment} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
