import { listMentionedUserIds, splitMentions } from '@roamfold/domain/mentions';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { createResourceHook } from '../../hooks/createResourceHook';
import { useProfiles } from '../../hooks/useProfiles';
import { fontFamilies } from '../../styles/tokens';
import { openLinkWithNotice } from '../externalApps';
import { Text } from '../Text';

/** The parser holds every top-level domain, so it stays out of the launch download. */
const useLinkParser = createResourceHook(() => import('@roamfold/domain/textLinks'));

const POSSIBLE_LINK_PATTERN = /\S\.\S/;

/**
 * Shows stored comment `text` with its mentions and links. Inside another control, pass
 * `hasLinks={false}` and no `onMentionPress`.
 */
export function RichText({ text, hasLinks = true, onMentionPress, ...textProps }) {
  const profiles = useProfiles(listMentionedUserIds(text));
  const parser = useLinkParser(hasLinks && POSSIBLE_LINK_PATTERN.test(text) ? 'links' : null).value;
  const segments = useMemo(
    () =>
      splitMentions(text).flatMap((segment) =>
        segment.text && parser ? parser.splitLinks(segment.text) : segment,
      ),
    [text, parser],
  );

  function renderSegment({ text: segmentText, url, userId }, index) {
    if (!url && !userId) return segmentText;
    const openMention = onMentionPress && (() => onMentionPress(userId));
    const onPress = url ? () => openLinkWithNotice(url) : openMention;
    return (
      <Text
        key={index}
        role={onPress && 'link'}
        variant={textProps.variant}
        color="teal"
        onPress={onPress}
        style={url ? styles.link : styles.mention}
      >
        {url ? segmentText : `@${profiles.find(({ id }) => id === userId).displayName}`}
      </Text>
    );
  }

  return <Text {...textProps}>{segments.map(renderSegment)}</Text>;
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  mention: { fontFamily: fontFamilies.semiBold },
});
