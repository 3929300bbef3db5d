import axios from 'axios';

/** Reads and changes the dev server's state without going through the app. */
export async function createServerDriver(previewUrl) {
  const client = axios.create({ proxy: false });
  const { httpUrl } = (await client.get(`${previewUrl}/config.json`)).data;

  async function callControl(controlName, options = {}) {
    return (await client.post(`${httpUrl}/dev/${controlName}`, options)).data;
  }

  /** Returns `{ alert, events }` as a second paired device receives it. */
  async function fetchDetail(alertId) {
    const { token } = await callControl('issuePairingToken');
    const pairing = await client.post(`${httpUrl}/api/v1/pair`, {
      token,
      platform: 'ios',
      deviceName: 'Observer',
    });
    const detail = await client.get(`${httpUrl}/api/v1/alerts/${alertId}`, {
      headers: { Authorization: `Bearer ${pairing.data.accessToken}` },
    });
    return detail.data;
  }

  return { callControl, fetchDetail };
}
