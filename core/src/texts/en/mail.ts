export const mail = {
  resetCode: {
    subject: 'Your Odd Jobs password reset code',
    text: "Your code is {{code}}\n\nEnter it in the app within 15 minutes to set a new password. We will never ask you for it.\n\nIf you didn't ask for a code, ignore this email and your password stays as it is.",
  },
  accountDeleted: {
    subject: 'Your Odd Jobs account is deleted',
    text: 'We have deleted your account, as you asked. Any money that you are owed will still be paid.',
  },
} as const;
