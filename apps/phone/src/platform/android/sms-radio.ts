import { NearsideSms } from '../../../modules/nearside-sms';
import type { RadioResult, SmsRadio } from '../sms';
import { rethrowAsLinkError } from './messaging-errors';

const MAX_SIM_NAME_LENGTH = 100;

/** The `SmsManager` codes with a certain outcome. After any other, the message may have gone out. */
const SMS_RESULTS: Record<number, RadioResult> = {
  [-1]: 'sent', // Activity.RESULT_OK
  2: 'no_service', // RESULT_ERROR_RADIO_OFF
  4: 'no_service', // RESULT_ERROR_NO_SERVICE
  5: 'text_blocked', // RESULT_ERROR_LIMIT_EXCEEDED
  6: 'text_blocked', // RESULT_ERROR_FDN_CHECK_FAILURE
  7: 'text_blocked', // RESULT_ERROR_SHORT_CODE_NOT_ALLOWED
  8: 'text_blocked', // RESULT_ERROR_SHORT_CODE_NEVER_ALLOWED
  9: 'no_service', // RESULT_RADIO_NOT_AVAILABLE
};

const MMS_RESULTS: Record<number, RadioResult> = {
  [-1]: 'sent', // Activity.RESULT_OK
  2: 'mobile_data_needed', // MMS_ERROR_INVALID_APN
  3: 'mobile_data_needed', // MMS_ERROR_UNABLE_CONNECT_MMS
  8: 'mobile_data_needed', // MMS_ERROR_NO_DATA_NETWORK
  11: 'mobile_data_needed', // MMS_ERROR_DATA_DISABLED
};

export function createSmsRadio(): SmsRadio {
  return {
    async listSims() {
      const sims = await NearsideSms.listSims();
      return sims.map(({ subscriptionId, slotIndex, name, number, isDefault }) => ({
        id: subscriptionId,
        name: name?.slice(0, MAX_SIM_NAME_LENGTH) || `SIM ${slotIndex + 1}`,
        number: number || null,
        isDefault,
      }));
    },
    hasService: (simId) => NearsideSms.hasService(simId),
    async sendSms(simId, to, body) {
      const resultCodes = await NearsideSms.sendSms(simId, to, body).catch(rethrowAsLinkError);
      return resultCodes.map((code) => SMS_RESULTS[code] ?? 'carrier_error');
    },
    async sendMms(simId, pdu) {
      const { resultCode, response } = await NearsideSms.sendMms(simId, pdu).catch(
        rethrowAsLinkError,
      );
      return { result: MMS_RESULTS[resultCode] ?? 'carrier_error', response };
    },
    getMaxMmsBytes: (simId) => NearsideSms.getMaxMmsBytes(simId),
    resizePicture: (picture, maxEdge) =>
      NearsideSms.resizePicture(picture, maxEdge).catch(rethrowAsLinkError),
  };
}
