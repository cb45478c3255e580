// Each string is a comma-separated list. Matching ignores case, accents, spaces and punctuation.
import type { ColumnRole } from './roles';

/** Beside a lone first or last name column, these head the other half: `Nom` with `Prénom`. */
export const PLAIN_NAME_ALIASES = 'Name, 名称, Nom, नाम, Nama, 名前, 이름, Nombre, Tên';

/** Vietnamese headers of the family name, which precedes the given name. */
export const LEADING_LAST_NAME_ALIASES = 'Họ, Họ đệm, Họ lót, Họ và tên đệm';

/** When several columns have one role, the earlier alias fills the client's field. */
export const HEADER_ALIASES: Record<ColumnRole, string> = {
  name: `Full name, Display name, Customer name, Customer full name, Client name,
    ${PLAIN_NAME_ALIASES}, Customer, Client, Contact name, Contact person,
    姓名, 客户, 客户名称, 客户姓名, 联系人, Nom complet, Nom du client, Nom et prénom,
    पूरा नाम, ग्राहक, ग्राहक का नाम, Nama lengkap, Nama penuh, Nama pelanggan, Pelanggan, Klien,
    氏名, お名前, 顧客名, 성명, 고객명, 고객, Nombre completo, Nombre del cliente,
    Nombre y apellidos, Cliente, Họ tên, Họ và tên, Tên khách hàng, Khách hàng`,
  firstName: 'First name, Given name, Forename, First, 名, Prénom, पहला नाम, Nama depan, Nombres',
  middleName: 'Middle name, Additional name, Nama tengah, Segundo nombre, Tên đệm',
  lastName: `Last name, Family name, Surname, Last, 姓, Nom de famille, उपनाम, Nama belakang,
    Nama keluarga, 성, Apellido, Apellidos, Primer apellido, Apellido paterno, Segundo apellido,
    Apellido materno, ${LEADING_LAST_NAME_ALIASES}`,
  company: `Company, Company name, Organization, Organization name, Organisation, Business,
    Business name, 公司, 公司名称, Société, Entreprise, Raison sociale, कंपनी, Perusahaan, Syarikat,
    会社, 会社名, 회사, 회사명, Empresa, Razón social, Công ty`,
  phone: `Phone, Phones, Phone number, Phone numbers, Phone no, Phone value, Main phone,
    Primary phone, Telephone, Telephone number, Tel, Tel no, Ph, Contact number, Contact no,
    Contact phone, 电话, 电话号码, 联系电话, Numéro de téléphone, फ़ोन, फोन, फ़ोन नंबर, फोन नंबर,
    Telepon, No telepon, Nomor telepon, Telp, No telp, Telefon, No telefon, Nombor telefon, No tel,
    電話番号, 電話, 전화번호, 전화, 연락처, Teléfono, Número de teléfono, Điện thoại, Số điện thoại,
    SĐT, Mobile, Mobile phone, Mobile number, Mobile no, Cell, Cell phone, Cell number, 手机, 手机号,
    手机号码, Portable, Téléphone portable, मोबाइल, मोबाइल नंबर, HP, No HP, Nomor HP, 携帯, 携帯電話,
    携帯番号, 휴대폰, 휴대전화, 핸드폰, Móvil, Celular, Di động, WhatsApp, Home number, Work number,
    Landline, Company main phone`,
  email: `Email, Emails, Email address, Email value, Email ID, Main email, Primary email,
    Contact email, Mail, 邮箱, 电子邮箱, 电子邮件, Courriel, Adresse e-mail, Adresse mail, ईमेल,
    Alamat email, Surel, E-mel, Alamat e-mel, メールアドレス, メール, 이메일, 이메일 주소, Correo,
    Correo electrónico, Địa chỉ email`,
  address: `Address, Full address, Formatted, Addr, Location, 地址, 详细地址, Adresse, पता, Alamat,
    住所, 주소, Dirección, Domicilio, Địa chỉ`,
  street: `Street, Street address, Street 1, Street line 1, Address 1, Address line 1, Line 1,
    街道, Rue, Jalan, 番地, Calle, Đường`,
  street2: `Street 2, Street line 2, Street address 2, Address 2, Address line 2, Line 2, Street 3,
    Address 3, Address line 3, Line 3, Extended address, Apt, Apartment, Suite, Unit, PO box,
    Complément d'adresse, 建物名, 상세 주소, Colonia, Phường, Quận`,
  city: `City, Town, Suburb, 城市, Ville, Commune, शहर, Kota, Bandar, 市区町村, 도시, Ciudad,
    Localidad, Población, Thành phố`,
  state: `State, Province, State/Province, Region, County, 省, 省份, राज्य, Provinsi, Negeri,
    都道府県, Provincia, Tỉnh`,
  postalCode: `Zip, Zip code, Postal code, Postcode, Zip/Postal code, PIN code, 邮编, 邮政编码,
    Code postal, CP, पिन कोड, Kode pos, Poskod, 郵便番号, 우편번호, Código postal, Mã bưu chính`,
  country: 'Country, Country/Region, 国家, Pays, देश, Negara, 国, 국가, País, Quốc gia',
  notes: `Notes, Note, Comments, Comment, Remarks, Memo, 备注, Remarques, Commentaires, नोट्स,
    टिप्पणी, Catatan, Keterangan, Nota, メモ, 備考, 메모, 비고, Notas, Observaciones, Comentarios,
    Ghi chú`,
};

/** Words before or after an alias, as in `Billing City` or `Phone (home)`. */
export const QUALIFIER_ALIASES = {
  service: `Service, Site, Property, Job, Shipping, 服务, d'intervention, layanan, servis, 現場, 현장,
    de servicio, dịch vụ`,
  other: 'Customer, Client, Home, Business, Work, Office, Other, Alternate, Secondary, Additional',
  billing: `Billing, Mailing, 账单, de facturation, बिलिंग, penagihan, pengebilan, 請求先, 청구지,
    de facturación, thanh toán`,
};
