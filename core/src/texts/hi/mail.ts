import type { mail as english } from '../en/mail';
import type { Translation } from '../languages';

export const mail: Translation<typeof english> = {
  resetCode: {
    subject: 'Odd Jobs का पासवर्ड बदलने का कोड',
    text: 'आपका कोड है {{code}}\n\nनया पासवर्ड रखने के लिए इसे 15 मिनट के अंदर ऐप में लिखें। हम यह कोड आपसे कभी नहीं पूछेंगे।\n\nअगर आपने कोड नहीं मँगाया, तो इस ईमेल को छोड़ दें। आपका पासवर्ड वही रहेगा।',
  },
  accountDeleted: {
    subject: 'आपका Odd Jobs खाता हटा दिया गया है',
    text: 'आपके कहने पर हमने आपका खाता हटा दिया है। आपके जो पैसे बकाया हैं, वे आपको फिर भी मिलेंगे।',
  },
};
