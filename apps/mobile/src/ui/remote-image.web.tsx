const COVER = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

/** expo-image measures each picture, which a list of them pays for in layouts. */
export const RemoteImage = ({ url }: { url: string }) => (
  <img
    key={url}
    src={url}
    alt=""
    style={COVER}
    onError={({ currentTarget }) => (currentTarget.hidden = true)}
  />
);
