import { useVideoPlayer, VideoView } from 'expo-video';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useMediaSource } from '../../services/mediaService.js';
import { colors, radii } from '../../theme/index.js';
import MediaImage from '../media/MediaImage.js';
import PhotoViewer from '../media/PhotoViewer.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';

function SnapshotVideo({ mediaId }) {
  const player = useVideoPlayer(useMediaSource(mediaId, 'file'));
  return <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />;
}

/** A snapshot's video, or its photos, each of which opens full screen. */
export default function SnapshotMedia({ media }) {
  const { t } = useLocale();
  const [viewedIndex, setViewedIndex] = useState(null);
  if (media[0].kind === 'video') return <SnapshotVideo mediaId={media[0].id} />;

  return (
    <>
      <Row wraps>
        {media.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('admin.reports.openPhoto', { number: index + 1 })}
            onPress={() => setViewedIndex(index)}
          >
            <MediaImage media={photo} style={styles.photo} />
          </Touchable>
        ))}
      </Row>
      {viewedIndex !== null && (
        <PhotoViewer
          photos={media}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 104, height: 130, borderRadius: radii.thumbnail },
  video: {
    width: '100%',
    height: 280,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.darkSurface,
  },
});
