/**
 * The words that account books use, by what each hints at. A heading is read from all the hints in it, so
 * "Payment date" needs no line of its own. A longer phrase goes before the words that it is made of.
 */
export const VOCABULARY = {
  // What a column is about.
  date: `date, dated, dt, dat, datetime, timestamp, when, tarikh, tarik, tareekh, dinank, তারিখ, তাং, तारीख, दिनांक, तिथि, मिति, डेट`,
  otherDate: `day, value date, value dt, due date, due on, created, created at, created on, updated, last, latest, oldest, দিন, दिन`,
  since: `added on, due since, since, যোগের তারিখ, जोड़ने की तारीख`,
  archived: `archived on, আর্কাইভের তারিখ, आर्काइव की तारीख`,
  time: `time, samay, সময়, টাইম, समय, टाइम, वक्त`,
  phone: `phone, ph, mobile, mob, cell, tel, telephone, contact, whatsapp, ফোন, মোবাইল, মোবা, যোগাযোগ, फोन, मो, मोबाइल, मोबाईल, संपर्क, दूरभाष`,
  limit: `limit, credit limit, সীমা, লিমিট, सीमा, लिमिट`,
  name: `name, names, nam, naam, party, parties, person, people, who, payee, payer, member, borrower, firm, company, contact name,
    name and address, name address, party details, customer details, paid to, received from, given to,
    নাম, পার্টি, ব্যক্তি, নাম ও ঠিকানা, প্রতিষ্ঠান, नाम, पार्टी, व्यक्ति, खातेदार, नाम व पता, नाम और पता`,
  namePart: `first name, given name, middle name, last name, family name, surname`,
  customer: `customer, customers, cust, client, clients, buyer, buyers, debtor, debtors, grahak,
    কাস্টমার, কাষ্টমার, গ্রাহক, ক্রেতা, খরিদ্দার, খদ্দের, দেনাদার, ग्राहक, कस्टमर, खरीदार, देनदार`,
  supplier: `supplier, suppliers, vendor, vendors, seller, creditor, creditors, mahajan,
    সাপ্লায়ার, সরবরাহকারী, মহাজন, বিক্রেতা, পাওনাদার, सप्लायर, आपूर्तिकर्ता, विक्रेता, लेनदार, व्यापारी`,
  ledger: `ledger, account, a c, acct, khata, statement, খাতা, খতিয়ান, হিসাব, বিবরণী, खाता, हिसाब, स्टेटमेंट`,
  particulars: `particulars, particular`,
  note: `note, notes, details, detail, description, desc, narration, narrative, remark, remarks, memo, comment, comments, item, items,
    product, goods, purpose, reason, vivaran, biboron, saman, বিবরণ, বিস্তারিত, মন্তব্য, নোট, পণ্য, মাল, বাবদ, বর্ণনা,
    विवरण, ब्योरा, ब्यौरा, टिप्पणी, नोट, सामान, माल, वस्तु`,
  category: `category, head, tag, খাত, श्रेणी, मद`,
  voucher: `voucher, vch, ref, reference, utr, challan, order, ভাউচার, মেমো, রসিদ, চালান, वाउचर, रसीद, पर्ची`,
  number: `no, num, number, id, code, নং, নম্বর, নাম্বার, কোড, नं, नंबर, संख्या, कोड`,
  kind: `type, kind, side, direction, group, role, ধরন, প্রকার, দিক, प्रकार, दिशा`,
  status: `status, অবস্থা, स्थिति`,
  mode: `mode, method, via, paid by, payment type, মাধ্যম, পদ্ধতি, तरीका, माध्यम, मोड`,
  other: `sl, sr, sno, s no, slno, srno, serial, qty, quantity, rate, unit, units, pcs, kg, weight, stock, count, lines, entries, days, age,
    gst, gstin, cgst, sgst, igst, vat, tax, taxable, hsn, pan, email, e mail, address, city, village, area, state, country, pincode,
    zip, father, fathers, entry by, entered by, created by, branch, currency, page, folio, l f, profit,
    ক্রমিক, ক্রম, ক্র, ঠিকানা, গ্রাম, পিতা, দর, ওজন, পৃষ্ঠা, ইমেইল, क्रम, क्रमांक, क्र, पता, गांव, पिता, मात्रा, दर, भाव, वजन, ईमेल`,

  // Figures.
  amount: `amount, amt, amnt, value, sum, money, rakam, rashi, অঙ্ক, অংক, পরিমাণ, राशि, रकम, धनराशि, पैसे, पैसा`,
  price: `price, cost, মূল্য, দাম, मूल्य, कीमत, दाम`,
  total: `total, totals, subtotal, tot, kul, mot, মোট, সর্বমোট, যোগফল, টোটাল, कुल, योग, जोड़, टोटल, महायोग`,
  balance: `balance, balances, bal, remaining, cash in hand, ব্যালেন্স, ব্যালান্স, জের, স্থিতি, অবশিষ্ট, উদ্বৃত্ত, बैलेंस, बेलेंस, शेष`,
  opening: `opening, op, previous, prev, old, starting, beginning, initial, brought forward, brought down, balance forward, b f, b d, bf, purana, pichla,
    পূর্বের, পূর্ব, আগের, সাবেক, প্রারম্ভিক, পুরাতন, ওপেনিং, शुरुआती, प्रारंभिक, आरंभिक, पिछला, पिछली, पुराना, पुरानी, ओपनिंग`,
  closing: `closing, final, last balance, ending, carried forward, carried down, c f, c d, শেষ, সমাপনী, आखिरी, अंतिम`,

  // Which way money or goods went.
  gave: `gave, given, give, lent, diya, diye, dilam, given to customer, given to supplier, credit given,
    দিলাম, দিয়েছি, দেওয়া, দেয়া, প্রদান, दिए, दिये, दिया, दी`,
  got: `got, received, recd, rcvd, receive, receipt, receipts, collected, collection, borrowed, taken, mila, mile, liya, liye, pelam, payment in, payment received,
    received from customer, received from supplier, পেলাম, পেয়েছি, পাওয়া, নিলাম, আদায়, গ্রহণ, প্রাপ্তি, প্রাপ্ত, উসুল, मिले, मिला, लिया, लिए, प्राप्त, प्राप्ति, वसूली`,
  cashOut: `out, cash out, paid out, payment out, outflow, withdrawal, withdrawals, withdrawn, withdraw, expense, expenses, expenditure, spent, sent, kharch, kharcha, khoroch,
    খরচ, ব্যয়, উত্তোলন, खर्च, खर्चा, व्यय, निकासी, गए, गये, जावक`,
  cashIn: `in, cash in, paid in, inflow, income, আয়, আমদানি, आय, आए, आये, आमदनी, आवक`,
  debit: `debit, debits, debited, dr, d, db, ডেবিট, डेबिट, नामे, नावे`,
  credit: `credit, credits, credited, cr, c, ক্রেডিট, क्रेडिट`,
  sale: `sale, sales, sold, sell, bikri, বিক্রি, বিক্রয়, বেচা, बिक्री, विक्रय, बेचा`,
  purchase: `purchase, purchases, purchased, bought, buy, kharid, ক্রয়, কেনা, খরিদ, खरीद, खरीदी, खरीदा, क्रय`,
  bill: `bill, billed, invoice, invoiced, inv, charge, charged, charges, বিল, बिल`,
  loan: `udhar, udhaar, udhari, on credit, loan, বাকিতে, ধার, কর্জ, उधार, उधारी, कर्ज`,
  paid: `paid, payment, payments, pay, repaid, repayment, bhugtan, পরিশোধ, শোধ, পেমেন্ট, भुगतान, चुकाया, पेमेंट, अदा`,
  deposit: `deposit, deposits, deposited, jama, joma, জমা, जमा`,
  returned: `return, returned, returns, sale return, sales return, purchase return, credit note, debit note, ফেরত, वापसी`,
  discount: `discount, disc, ছাড়, ডিসকাউন্ট, छूट`,
  writeOff: `write off, written off, bad debt, মাফ, बट्टा`,

  // Who owes whom.
  due: `due, dues, outstanding, pending, unpaid, owed, owing, debt, arrears, baki, baaki, bakaya, bokeya, বাকি, বকেয়া, बाकी, बकाया`,
  advance: `advance, adv, অগ্রিম, अग्रिम, एडवांस, पेशगी`,
  receivable: `receivable, receivables, to receive, to collect, to get, get, will get, youll get, owes, owes me, owes you, they owe, lena, lene, pabo, paona,
    পাবো, পাব, পাবেন, পাওনা, প্রাপ্য, लेना, लेने, लेनी, मिलेंगे, पाना, प्राप्य`,
  payable: `payable, payables, to pay, to give, will pay, will give, youll give, youll pay, i owe, you owe, we owe, dena, dene, debo,
    দেবো, দেব, দিব, দিবো, দেবেন, দেনা, প্রদেয়, देना, देने, देनी, देंगे, देय`,

  // How it was paid.
  cash: `cash, nakad, নগদ, নগদে, ক্যাশ, नकद, नगद, कैश, रोकड़`,
  online: `online, upi, bank, card, credit card, debit card, cheque, check, chq, neft, imps, rtgs, transfer, netbanking, gpay, google pay, phonepe, phone pe, paytm, bhim,
    bkash, bikash, rocket, upay, wallet, অনলাইন, ব্যাংক, বিকাশ, রকেট, চেক, কার্ড, ऑनलाइन, बैंक, चेक, कार्ड, यूपीआई`,

  filler: `you, i, me, my, our, the, of, to, by, from, for, on, as, at, and, or, all, is, txn, tran, trans, transaction, transactions, entry, posting, post,
    net, grand, sub, running, current, available, overall, list, report, summary, sheet, book, register, sundry, export, data, month, monthly, daily, period,
    incl gst, with gst, incl tax, including tax, আমি, আপনি, ও, এর, লেনদেন, তালিকা, বর্তমান, নিট, সারাংশ,
    आपको, आपने, आप, मैंने, मुझे, है, हैं, का, की, के, लेन देन, सूची, वर्तमान, सारांश`,
} as const;
