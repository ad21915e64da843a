import { absoluteUrl, api } from '../api';
import { headersFor } from '../api/transport';
import { useSession } from '../session';

/** Phones and Safari decode HEIC. Other browsers give such a photo no size. */
export const isUndecodedHeic = ({ file, width, mimeType }) =>
  Boolean(file) && !width && /hei[cf]/.test(mimeType);

/** Has the server turn a picked photo into a small JPEG. The upload stays private, and is swept away unattached. */
export async function convertedUri({ file, fileName, mimeType }) {
  const { url } = await api.uploadMedia({
    purpose: 'report',
    file: { blob: file, name: fileName, type: mimeType },
  });
  const response = await fetch(absoluteUrl(url), { headers: headersFor(useSession.getState().token) });
  if (!response.ok) throw new Error(`The converted photo answered ${response.status}`);
  return URL.createObjectURL(await response.blob());
}
