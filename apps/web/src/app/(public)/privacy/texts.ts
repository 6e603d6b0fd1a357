import type { AppLanguage } from '@rafta/types';
import type { ClauseTexts } from '../PublicPage';

export const PRIVACY: Record<AppLanguage, (recipient?: string) => ClauseTexts> = {
  en: (recipient) => ({
    'In short': [
      'Your library is private, unless you share it with a household or a circle. Rafta has no advertising, analytics or tracking, and you can export or delete everything at any time.',
    ],
    'What the server keeps': [
      'Your account: e-mail address, nickname, time zone, plan, when each device signed in, and store receipts. If you sign in with Apple or Google, also the identifier that they give you, but never your name or photo.',
      'Your library, so that it reaches your other devices: rooms, shelves, books, covers, the spines that you keep from a shelf’s photo, reading history, goals, notes, quotes, reviews, bookmarks, loans and wishes. It is not end-to-end encrypted, so whoever runs the server is able to read it.',
      'What you delete stays in Recently deleted for 30 days, where no other reader sees it and no figure counts it. It is then erased, or sooner if you delete it there. Only the time that you spent reading a deleted book is kept, by day and without its title, for your streak.',
      'Your household, circles, follows, blocks and reports, and a notification address for each device that accepts them. Your network address is used only to limit abuse, and is stored only as a short-lived hash. Logs hold nothing that you wrote.',
    ],
    'What stays on your device': [
      'PDFs, your settings, and the photos that you take to quote a page, read an imprint page or check a shelf, at home or in a shop. Their text is recognised on the device. A checked shelf’s photo is not kept; only the spines that you keep from it are sent to the server, as covers are.',
    ],
    'The librarian': recipient
      ? [
          `The librarian is an AI model: ${recipient}. Before each call you see exactly what will be sent, and nothing is sent unless you agree. It is never told who you are.`,
          'Rafta keeps the time and kind of each use for 60 days, but not the question or the answer, unless you report that answer. So that an answer lost on its way costs you nothing, it is held encrypted for ten minutes, outside backups. A shelf photo loses its location and camera details, and is deleted after the call. What the model’s provider keeps is governed by its own terms.',
        ]
      : ['This server runs without the librarian, so nothing is sent to an AI model.'],
    'What your household sees': [
      'Only if you join a household, or someone accepts your invitation: its members see your nickname, and see and can edit your rooms, books and loans, with each copy’s price, note and photos. Their devices learn how long your plan runs, to tell which of your books are locked.',
      'Your reading status, page, history, goals, tags, quotes, notes, reviews, bookmarks and wishes, and the books that you mark “Only me”, are never sent to them, unless you show a wish or that you are reading a book. After you part, your books leave their devices at the next sync. Someone who read or wrote in one of them keeps its printed details and cover.',
    ],
    'What other readers see': [
      'Your nickname and rounded totals. Community figures are shown only for groups of at least five readers. A circle sees the books that you share with it and its own loans, and never your notes, quotes or rooms. Moderators see what is reported to them.',
      'When at least five readers own the same ISBN, the printed details that they agree on may join this server’s catalogue, with nothing about who owns it.',
    ],
    'Who else is contacted': [
      'A mail server delivers your sign-in codes. Book searches, including those for titles read from a shelf photo, go from this server to library catalogues without your identity. When you save a wish, this server opens the shop’s page to read its title and price. Payments are handled by your app store; Rafta never sees your card.',
    ],
    'Deleting your account': [
      'Delete it under Me in the app, or on the page linked below. The account closes at once. Your data leaves the live database within minutes, any fragments in its files when they are next rewritten, and backups as they are replaced. Only a hash of the account’s random number stays, so that restoring a backup does not undo the deletion. If you had housemates, the number itself stays in their libraries for a while, to tell their devices to forget you. Someone who lent you a book keeps their own record of the loan, without a link to you.',
    ],
  }),
  tr: (recipient) => ({
    Kısaca: [
      'Bir haneyle ya da çevreyle paylaşmadıkça kütüphanen sana özeldir. Rafta’da reklam, analiz ya da takip yoktur; her şeyi istediğin zaman dışa aktarabilir ya da silebilirsin.',
    ],
    'Sunucuda saklananlar': [
      'Hesabın: e-posta adresin, takma adın, saat dilimin, planın, cihazlarının giriş zamanları ve mağaza makbuzların. Apple ya da Google ile giriş yaparsan sana verdikleri kimlik numarası da saklanır; adın ve fotoğrafın saklanmaz.',
      'Diğer cihazlarına ulaşabilmesi için kütüphanen: odalar, raflar, kitaplar, kapaklar, raf fotoğrafından sakladığın kitap sırtları, okuma geçmişi, hedefler, notlar, alıntılar, yorumlar, yer imleri, ödünçler ve istekler. Bunlar uçtan uca şifreli değildir; sunucuyu işleten okuyabilir.',
      'Sildiklerin 30 gün Son silinenlerde kalır; orada başka okurlar göremez, hiçbir sayıma da katılmaz. Süre dolunca ya da sen oradan silince kalıcı olarak silinir. Silinen bir kitaptan geriye, serin için yalnızca gün gün okuma süren kalır; kitabın adı kalmaz.',
      'Hanen, çevrelerin, takiplerin, engellemelerin, şikâyetlerin ve bildirim kabul eden her cihazın bildirim adresi. Ağ adresin yalnızca kötüye kullanımı sınırlamak için, kısa ömürlü bir özet (hash) olarak tutulur. Günlük kayıtlarında yazdığın hiçbir şey yer almaz.',
    ],
    'Cihazında kalanlar': [
      'PDF’ler, ayarların ve alıntı, künye ya da raf kontrolü için evde veya kitapçıda çektiğin fotoğraflar. Fotoğraftaki metin cihazında tanınır. Kontrol edilen rafın fotoğrafı saklanmaz; yalnızca ondan sakladığın kitap sırtları, kapaklar gibi sunucuya gönderilir.',
    ],
    Kütüphaneci: recipient
      ? [
          `Kütüphaneci bir yapay zekâ modelidir: ${recipient}. Her istekten önce neyin gönderileceğini aynen görürsün; onaylamazsan hiçbir şey gönderilmez. Kim olduğun modele söylenmez.`,
          'Rafta her kullanımın zamanını ve türünü 60 gün saklar; soruyu saklamaz, yanıtı da ancak sen bildirirsen saklar. Yolda kaybolan bir yanıt hakkını harcamasın diye yanıt on dakika boyunca, şifreli olarak ve yedeklerin dışında tutulur. Raf fotoğrafı konum ve kamera bilgilerinden arındırılır, işlem bitince silinir. Model sağlayıcısının neyi sakladığı kendi koşullarına bağlıdır.',
        ]
      : ['Bu sunucu kütüphanecisiz çalışır; hiçbir şey bir yapay zekâ modeline gönderilmez.'],
    'Hanenin gördükleri': [
      'Yalnızca bir haneye katılırsan ya da biri davetini kabul ederse: hanenin üyeleri takma adını görür; odalarını, kitaplarını ve ödünçlerini, nüshaların fiyatı, notu ve fotoğraflarıyla birlikte görür ve düzenleyebilir. Hangi kitaplarının kilitli olduğunu bilebilmek için cihazları planının ne zamana kadar sürdüğünü öğrenir.',
      'Okuma durumun, sayfan, geçmişin, hedeflerin, etiketlerin, alıntıların, notların, yorumların, yer imlerin, isteklerin ve “Yalnızca ben” dediğin kitaplar onlara gönderilmez; bir isteğini ya da bir kitabı okuduğunu ancak sen gösterirsen görürler. Ayrıldığınızda kitapların ilk eşitlemede onların cihazlarından kalkar. Bunlardan birini okumuş ya da üzerine yazmış olanda kitabın künyesi ve kapağı kalır.',
    ],
    'Diğer okurların gördükleri': [
      'Takma adın ve yuvarlanmış toplamların. Topluluk sayıları yalnızca en az beş okurluk gruplar için gösterilir. Bir çevre, onunla paylaştığın kitapları ve kendi ödünçlerini görür; notlarını, alıntılarını ve odalarını görmez. Moderatörler kendilerine bildirilenleri görür.',
      'Aynı ISBN en az beş okurda varsa, üzerinde uzlaştıkları künye bilgileri bu sunucunun kataloğuna eklenebilir; kitabın kimde olduğu gösterilmez.',
    ],
    'Başka kimlere bağlanılır': [
      'Giriş kodlarını bir posta sunucusu iletir. Raf fotoğrafından okunan adlar dahil kitap aramaları, kimliğin olmadan bu sunucudan kütüphane kataloglarına gider. Bir istek kaydettiğinde bu sunucu, adı ve fiyatı okumak için mağazanın sayfasını açar. Ödemeleri uygulama mağazan alır; Rafta kartını görmez.',
    ],
    'Hesabını silmek': [
      'Hesabını uygulamadaki Ben sekmesinden ya da aşağıda bağlantısı olan sayfadan silebilirsin. Hesap hemen kapanır. Verilerin canlı veritabanından birkaç dakika içinde, dosyalarında kalabilecek parçalar dosyalar yeniden yazıldığında, yedeklerdeki kopyalar ise yedekler yenilendikçe silinir. Bir yedeğe dönülmesi silme işlemini geri almasın diye yalnızca hesabın rastgele numarasının özeti (hash) saklanır. Hane arkadaşların olduysa, cihazlarına seni unutmalarını bildirmek için numaranın kendisi bir süre onların kütüphanesinde kalır. Sana kitap ödünç vermiş olan kişide, seninle bağlantısı kaldırılmış kendi ödünç kaydı kalır.',
    ],
  }),
};
