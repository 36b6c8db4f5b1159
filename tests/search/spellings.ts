/** Model-written. Each line is one name, in spellings that must all find each other. */
export const SPELLINGS = `
  Ravi Robi रवि রবি
  Rahim Raheem रहीम রহিম
  Mohammed Mohamad Muhammad मोहम्मद মোহাম্মদ মুহাম্মদ
  Lakshmi Laxmi Lokkhi लक्ष्मी লক্ষ্মী
  Jyotsna Josna ज्योत्स्ना জ্যোৎস্না জোছনা
  Satya Sotto सत्य সত্য
  Padma Podda पद्मा পদ্মা
  Vidyut Biddut विद्युत বিদ্যুৎ
  Sandhya Sondha संध्या সন্ধ্যা
  Saraswati Sorosoti सरस्वती সরস্বতী
  Kshitish Khitish क्षितीश ক্ষিতীশ
  Bepari ব্যাপারী
  Salam सलाम সালাম ছালাম
  Chand चाँद চাঁদ
  Amrita Amruta अमृता অমৃতা
  Anwar Anowar अनवर আনোয়ার
  Hossain Hussain Husain हुसैन হোসেন
  Chowdhury Chaudhary Choudhuri चौधरी চৌধুরী
  Zakir Jakir ज़ाकिर জাকির
  Yadav Jadav यादव যাদব
  Yusuf Yousuf यूसुफ़ ইউসুফ
  Yasmin Yeasmin यास्मीन ইয়াসমিন
  Wahid Waheed वाहिद ওয়াহিদ
  Biswas Vishwas Bissas विश्वास বিশ্বাস
  Singh Sing सिंह সিং
  Sanjay Sonjoy संजय সঞ্জয়
  Vijay Bijoy विजय বিজয়
  Pooja Puja पूजा পূজা
  Krishna Krushna कृष्ण কৃষ্ণ
  Gyan ज्ञान জ্ঞান
  Shyam Syam श्याम শ্যাম
  Sheikh Shaikh शेख़ শেখ
  Uddin Udin उद्दीन উদ্দিন
  Mia Miah Miya मियाँ মিয়া
  Roy Ray राय রায়
  Ghosh Ghose घोष ঘোষ
  Mondal Mandal मंडल মণ্ডল
  Fatima Fatema फ़ातिमा ফাতেমা
  Ayesha Aisha आयशा আয়েশা
  Shafiq Shofik शफ़ीक़ শফিক
  Faruk Farooq फ़ारूक़ ফারুক
  Iqbal Ekbal इक़बाल ইকবাল
  Siddique Siddiqui सिद्दीक़ी সিদ্দিকী
  Haque Hoque Haq हक़ হক
  Syed Saiyad सैयद সৈয়দ
  Begum Begam बेगम বেগম
  Akhtar Akter अख़्तर আক্তার
  Bhattacharya भट्टाचार्य ভট্টাচার্য
  Chakraborty Chakravarti चक्रवर्ती চক্রবর্তী
  Mukherjee Mukharji मुखर्जी মুখার্জি
  Agarwal Agrawal Aggarwal अग्रवाल আগরওয়াল
  Gaurav Gourab गौरव গৌরব
  Swapan Shopon Sopon स्वपन স্বপন
  Satyajit सत्यजीत সত্যজিৎ
  Surya सूर्य সূর্য
  Jyoti Joti ज्योति জ্যোতি
  Arora अरोड़ा অরোরা
  Pandey Pande पांडे পাণ্ডে
  Ansari अंसारी আনসারী
  Sampa Shampa शंपा শম্পা
  Abdullah Abdulla अब्दुल्ला আব্দুল্লাহ
  Ahmed Ahmad अहमद আহমেদ
  Om ओम ওম
  Ali अली আলী
  Omar Umar उमर ওমর
  Tailor टेलर টেইলর
  Stores स्टोर्स স্টোর্স
  Pharmacy फार्मेसी ফার্মেসি
  Enterprise एंटरप्राइज़ এন্টারপ্রাইজ
  Brothers ब्रदर्स ব্রাদার্স
  Furniture फर्नीचर ফার্নিচার
  Meat मीट মিট
  Cycle साइकिल সাইকেল
  Dairy डेयरी ডেইরি
  Doctor डॉक्टर ডাক্তার
  George जॉर्ज জর্জ
  Joseph जोसेफ জোসেফ
`
  .trim()
  .split("\n")
  .map((line) => line.trim().split(" "));
