/** Long enough for the browser to have begun saving it. */
const KEEP_MS = 60_000;

/** Saves a zip to the browser's downloads, once all of it has arrived. */
export async function shareZip(name: string, content: ReadableStream<Uint8Array>) {
  const zip = await new Response(content, { headers: { 'content-type': 'application/zip' } }).blob();
  const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(zip), download: name });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}
