/** Serves a single byte range on request, without which iOS does not play a URL. */
export function sendAudio(response, bytes) {
  const ranges = response.req.range(bytes.length, { combine: true });
  const isUnsatisfiable = ranges === -1;
  if (isUnsatisfiable) {
    response.status(416).set('Content-Range', `bytes */${bytes.length}`).end();
    return;
  }
  response.set({
    'Content-Type': 'audio/wav',
    'Accept-Ranges': 'bytes',
    'Cache-Control': 'private, max-age=86400',
  });
  if (ranges?.type !== 'bytes' || ranges.length > 1) {
    response.send(bytes);
    return;
  }
  const [{ start, end }] = ranges;
  response
    .status(206)
    .set('Content-Range', `bytes ${start}-${end}/${bytes.length}`)
    .end(bytes.subarray(start, end + 1));
}
