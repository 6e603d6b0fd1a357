// Maestro runs this on the computer, beside the mailbox that `npm start` serves.
const { http, output } = globalThis;

const mail = http.get('http://127.0.0.1:3001/messages?to=' + output.email);
output.code = JSON.parse(mail.body)[0].text.match(/\d{6}/)[0];
